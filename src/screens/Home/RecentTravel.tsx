import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/components/Flag';
import { FlagWidthIcon } from '@/components/FlagWidthIcon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { countDaysAbsent } from '@/domain/presence';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';
import { selectToday } from '@/store/todaySlice';
import { selectOpenTrip, selectSortedTrips } from '@/store/trips/selectors';

export function RecentTravel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTripDates } = useTripText();
  const today = useAppSelector(selectToday);
  const { absenceDays } = useAppSelector(selectPresenceEstimate);
  const openTrip = useAppSelector(selectOpenTrip);
  const newestTrip = useAppSelector(selectSortedTrips).at(-1);
  const trip = openTrip ?? newestTrip;
  if (!trip) return null;

  const dates = formatTripDates(trip, {
    showsYear: !trip.departureAt.startsWith(today.slice(0, 4)),
  });

  return (
    <RowGroup>
      <ListRow
        leading={<Flag countryCode={trip.destination} />}
        title={openTrip ? t('home.currentTrip', { dates }) : t('home.lastTrip', { dates })}
        subtitle={t('common.daysAbsent', { count: countDaysAbsent(trip, today) })}
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      />
      <ListRow
        leading={<FlagWidthIcon name="pencil-outline" />}
        title={openTrip ? t('home.forgotReturn') : t('home.forgotDeparture')}
        subtitle={openTrip ? t('home.forgotReturnHint') : t('home.forgotDepartureHint')}
        onPress={() => navigation.navigate('TripEditor', { tripId: openTrip?.id })}
      />
      <ListRow
        leading={<FlagWidthIcon name="calendar-remove-outline" />}
        title={t('home.absences')}
        subtitle={t('common.days', { count: absenceDays })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Trips' })}
      />
    </RowGroup>
  );
}
