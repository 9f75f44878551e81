import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { REQUIRED_DAYS, type LongestTrip } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';

export function LongestTripNotice({ trip }: { trip: LongestTrip }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const requiredDays = REQUIRED_DAYS;

  if (trip.kind === 'REQUIREMENT_NOT_MET') return null;
  if (trip.kind === 'NO_LIMIT') {
    return (
      <Notice
        tone="success"
        icon="airplane"
        title={t('applicationDate.noLimitTitle')}
        message={t('applicationDate.noLimitMessage', { requiredDays })}
      />
    );
  }

  const sentences = [
    t('applicationDate.limitedMessage', {
      startDate: formatDate(trip.startDate),
      returnDate: formatDate(trip.latestReturnDate),
      requiredDays,
    }),
    trip.overlappingDays > 0 &&
      t('applicationDate.overlappingDays', { count: trip.overlappingDays }),
  ];
  const hasSurplusDays = trip.daysAbsent > 0;
  return (
    <Notice
      tone={hasSurplusDays ? 'success' : 'warning'}
      icon="airplane"
      title={
        hasSurplusDays
          ? t('applicationDate.limitedTitle', { count: trip.daysAbsent })
          : t('applicationDate.noSurplusDayTitle')
      }
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
