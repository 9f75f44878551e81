import { useTranslation } from 'react-i18next';

import { CrossingRow } from '@/components/CrossingRow';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { OverlapNotice } from '@/components/OverlapNotice';
import { SectionedList } from '@/components/SectionedList';
import { TripRow } from '@/components/TripRow';
import { countDaysAbsent } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

import { selectTripSections } from './selectTripSections';

export function TripList() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const sections = useAppSelector(selectTripSections);

  return (
    <SectionedList
      sections={sections}
      header={<OverlapNotice />}
      footer={<EstimateDisclaimer />}
      getHeader={({ key, trips }) => ({
        title: formatDate(key, 'month'),
        detail: t('common.daysAbsent', {
          count: trips.reduce((sum, trip) => sum + countDaysAbsent(trip, today), 0),
        }),
      })}
      getRowKey={(row) => row.id}
      renderRow={(row) =>
        'direction' in row ? (
          <CrossingRow crossing={row} />
        ) : (
          <TripRow trip={row} showsYear={false} />
        )
      }
    />
  );
}
