import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/dates';
import { countDaysAbsent } from '@/domain/presence';
import type { Trip } from '@/domain/records/trip';
import { getEndDate } from '@/domain/trips/tripOrder';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

import { Badge } from './Badge';
import { DaysAbsent } from './DaysAbsent';
import { Flag } from './Flag';
import { ListRow } from './ListRow';

/** Opens the trip's editor. */
export function TripRow({ trip, showsYear = true }: { trip: Trip; showsYear?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTripDates, formatDestination } = useTripText();
  const today = useAppSelector(selectToday);
  const destination = formatDestination(trip);
  const isSameDay = getLocalDate(trip.departureAt) === getEndDate(trip);

  return (
    <ListRow
      leading={<Flag countryCode={trip.destination} />}
      title={formatTripDates(trip, { showsYear })}
      subtitle={isSameDay ? t('trips.sameDay', { destination }) : destination}
      badge={trip.method === 'MANUAL' && <Badge label={t('trips.method.MANUAL')} />}
      figure={<DaysAbsent count={countDaysAbsent(trip, today)} />}
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
    />
  );
}
