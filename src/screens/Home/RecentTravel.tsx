import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/components/Flag';
import { FlagWidthIcon } from '@/components/FlagWidthIcon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { countDaysAbsent } from '@/domain/presence';
import type { Trip } from '@/domain/records/trip';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';
import { selectToday } from '@/store/todaySlice';
import { selectOpenTrip, selectSortedTrips } from '@/store/trips/selectors';

function RecentTripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTripDates } = useTripText();
  const today = useAppSelector(selectToday);
  const showsYear = !trip.departureAt.startsWith(today.slice(0, 4));
  const dates = formatTripDates(trip, { showsYear });

  return (
    <ListRow
      leading={<Flag countryCode={trip.destination} />}
      title={t(trip.returnAt === null ? 'home.currentTrip' : 'home.lastTrip', { dates })}
      subtitle={t('common.daysAbsent', { count: countDaysAbsent(trip, today) })}
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
    />
  );
}

export function RecentTravel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { absenceDays } = useAppSelector(selectPresenceEstimate);
  const openTrip = useAppSelector(selectOpenTrip);
  const newestTrip = useAppSelector(selectSortedTrips).at(-1);
  const trip = openTrip ?? newestTrip;

  return (
    <RowGroup>
      {trip && <RecentTripRow trip={trip} />}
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
