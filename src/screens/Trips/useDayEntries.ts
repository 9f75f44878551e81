import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectUpcomingPlans } from '@/store/presence/selectors';
import { selectSortedTrips } from '@/store/trips/selectors';

/** A trip or a plan that includes a calendar day. */
interface DayEntry {
  id: string;
  title: string;
  subtitle: string;
  openEditor: () => void;
}

/** Returns a function that lists the trips of a day, oldest first, and then its plans. */
export function useDayEntries(): (day: CalendarDay) => DayEntry[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatTime } = useFormatter();
  const { formatTripDates, formatDestination } = useTripText();
  const trips = useAppSelector(selectSortedTrips);
  const plans = useAppSelector(selectUpcomingPlans);

  return ({ tripIds, plannedTripIds }) => [
    ...trips
      .filter(({ id }) => tripIds.includes(id))
      .map((trip) => ({
        id: trip.id,
        title: formatTripDates(trip),
        // A driver's trips on one date differ only in their times.
        subtitle:
          trip.method === 'TAP'
            ? t('calendar.tappedTrip', {
                destination: formatDestination(trip),
                time: formatTime(trip.departureAt),
              })
            : formatDestination(trip),
        openEditor: () => navigation.navigate('TripEditor', { tripId: trip.id }),
      })),
    ...plans
      .filter(({ id }) => plannedTripIds.includes(id))
      .map((plan) => ({
        id: plan.id,
        title: formatDateRange(plan.startDate, plan.endDate),
        subtitle: plan.label || t('simulator.untitledPlan'),
        openEditor: () => navigation.navigate('PlanEditor', { plannedTripId: plan.id }),
      })),
  ];
}
