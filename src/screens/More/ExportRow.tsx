import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { formatTripsCsv } from '@/domain/import';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useAppSelector } from '@/store/hooks';
import { selectTrips } from '@/store/records/selectors';
import { selectToday } from '@/store/todaySlice';

export function ExportRow() {
  const { t, i18n } = useTranslation();
  const { shareSheet } = useServices();
  const showToast = useToast();
  const trips = useAppSelector(selectTrips);
  const today = useAppSelector(selectToday);

  function shareTrips() {
    if (trips.length === 0) {
      showToast({ message: t('exportTrips.empty') });
      return;
    }
    const csv = formatTripsCsv(trips, {
      today,
      language: i18n.language,
      getHeader: (column) => t(`exportTrips.columns.${column}`),
      getReasonLabel: (reason) => t(`trips.reasons.${reason}`),
    });
    shareSheet
      .shareCsv(csv, t('exportTrips.fileName', { date: today }))
      .catch(() => showToast({ message: t('exportTrips.failed') }));
  }

  return (
    <ListRow
      icon="tray-arrow-up"
      title={t('exportTrips.title')}
      hasChevron={false}
      onPress={shareTrips}
    />
  );
}
