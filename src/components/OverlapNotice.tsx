import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectOverlappingPairs } from '@/store/trips/selectors';

import { Notice } from './Notice';

export function OverlapNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairCount = useAppSelector((state) => selectOverlappingPairs(state).length);
  if (pairCount === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('overlaps.noticeTitle', { count: pairCount })}
      message={t('overlaps.noticeMessage')}
      actions={[
        { label: t('overlaps.review'), onPress: () => navigation.navigate('OverlappingTrips') },
      ]}
    />
  );
}
