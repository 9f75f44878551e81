import { getLocalDate, type LocalDate } from '../dates';
import type { TripDates } from '../presence';

/** Sorts after every real date. */
const OPEN_END: LocalDate = '9999-12-31';

export function getEndDate(trip: TripDates): LocalDate {
  return trip.returnAt === null ? OPEN_END : getLocalDate(trip.returnAt);
}

/** Dates come before times, because a trip entered by hand may have no real time of day. */
function getSortKey(trip: TripDates): string {
  return getLocalDate(trip.departureAt) + getEndDate(trip) + trip.departureAt;
}

/** Returns a copy of `trips`, oldest first. */
export function sortTrips<Item extends TripDates>(trips: readonly Item[]): Item[] {
  return trips
    .map((trip) => ({ trip, sortKey: getSortKey(trip) }))
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) return 0;
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ trip }) => trip);
}
