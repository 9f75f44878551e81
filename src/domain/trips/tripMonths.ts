import type { LocalDate } from '../dates';
import type { TripDates } from '../presence';

export interface TripMonth<Item> {
  firstDate: LocalDate;
  /** The trips that depart in this month, newest first. */
  trips: Item[];
}

/** Returns the months that have a departure, newest first. `sortedTrips` is oldest first. */
export function groupTripsByMonth<Item extends TripDates>(
  sortedTrips: readonly Item[],
): TripMonth<Item>[] {
  const months: TripMonth<Item>[] = [];
  for (const trip of [...sortedTrips].reverse()) {
    const currentMonth = months.at(-1);
    if (currentMonth && trip.departureAt >= currentMonth.firstDate) currentMonth.trips.push(trip);
    else months.push({ firstDate: `${trip.departureAt.slice(0, 7)}-01`, trips: [trip] });
  }
  return months;
}
