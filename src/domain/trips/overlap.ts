import { getLocalDate } from '../dates';
import type { TripDates } from '../presence';
import { getEndDate } from './tripOrder';

/** Sharing a boundary date is not an overlap, and neither are several trips on one date. */
export function doTripsOverlap(first: TripDates, second: TripDates): boolean {
  return (
    getLocalDate(first.departureAt) < getEndDate(second) &&
    getLocalDate(second.departureAt) < getEndDate(first)
  );
}

/** Pairs each trip that overlaps an earlier one with the earlier trip that ends last. */
export function findOverlappingPairs<Item extends TripDates>(
  sortedTrips: readonly Item[],
): [Item, Item][] {
  const pairs: [Item, Item][] = [];
  let lastEndingTrip: Item | undefined;
  for (const trip of sortedTrips) {
    if (lastEndingTrip && doTripsOverlap(lastEndingTrip, trip)) pairs.push([lastEndingTrip, trip]);
    if (!lastEndingTrip || getEndDate(trip) > getEndDate(lastEndingTrip)) lastEndingTrip = trip;
  }
  return pairs;
}
