import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Crossing, CrossingDirection } from '@/domain/records/crossing';
import { useFormatter } from '@/hooks/useFormatter';

import { FlagWidthIcon } from './FlagWidthIcon';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export const DIRECTION_ICONS: Record<CrossingDirection, IconName> = {
  EXIT_CANADA: 'arrow-top-right',
  ENTER_CANADA: 'arrow-bottom-left',
};

/** Opens the crossing's detail. */
export function CrossingRow({ crossing }: { crossing: Crossing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatter();
  const { id, direction, occurredAt, locationSource } = crossing;

  return (
    <ListRow
      isSecondary
      leading={<FlagWidthIcon name={DIRECTION_ICONS[direction]} />}
      title={t(`crossing.row.${direction}`, {
        date: formatDate(occurredAt, 'dayAndMonth'),
        time: formatTime(occurredAt),
      })}
      value={t(`crossing.source.${locationSource}`)}
      onPress={() => navigation.navigate('CrossingDetail', { crossingId: id })}
    />
  );
}
