import type { DateTime } from '../dates';
import type { Crossing } from './crossing';
import type { Trip } from './trip';

/**
 * Returns, by id, a closed copy of each open trip that has an `ENTER_CANADA` crossing. Such a trip
 * results from an edit on a phone that had not pulled the return. Of several crossings the latest
 * applies, which gives the lower count.
 */
export function closeReturnedTrips<Item extends Trip>(
  trips: readonly Item[],
  crossings: readonly Crossing[],
): Map<string, Item> {
  const closedTripById = new Map<string, Item>();
  for (const trip of trips) {
    if (trip.returnAt !== null) continue;
    const returnAt = findLatestReturn(trip.id, crossings);
    if (returnAt) closedTripById.set(trip.id, { ...trip, returnAt });
  }
  return closedTripById;
}

function findLatestReturn(tripId: string, crossings: readonly Crossing[]): DateTime | undefined {
  // The strings sort by local date first, and the count depends only on that date.
  return crossings
    .filter((crossing) => crossing.tripId === tripId && crossing.direction === 'ENTER_CANADA')
    .map(({ occurredAt }) => occurredAt)
    .sort()
    .at(-1);
}
