import type { RecordChanges } from '../records/collections';
import type { Crossing } from '../records/crossing';
import type { Trip } from '../records/trip';
import type { TripWithCrossings } from './tripForm';

/** Saves `trip` and moves its crossings with it. Clearing the return removes that crossing. */
export function createTripSaveChanges({ trip, crossings }: TripWithCrossings): RecordChanges {
  const movedCrossings: Crossing[] = [];
  const removedIds: string[] = [];
  for (const crossing of crossings) {
    const occurredAt = crossing.direction === 'EXIT_CANADA' ? trip.departureAt : trip.returnAt;
    if (occurredAt === null) removedIds.push(crossing.id);
    else if (occurredAt !== crossing.occurredAt) movedCrossings.push({ ...crossing, occurredAt });
  }
  return {
    upsert: { trips: [trip], crossings: movedCrossings },
    remove: { crossings: removedIds },
  };
}

export function createTripDeleteChanges({ trip, crossings }: TripWithCrossings): RecordChanges {
  return { remove: { trips: [trip.id], crossings: crossings.map(({ id }) => id) } };
}

/** Returns the crossings of `trip`, the exit first. */
export function findTripCrossings<Item extends Crossing>(
  trip: Pick<Trip, 'id'>,
  crossings: readonly Item[],
): Item[] {
  const getRank = ({ direction }: Crossing) => (direction === 'EXIT_CANADA' ? 0 : 1);
  return crossings
    .filter(({ tripId }) => tripId === trip.id)
    .sort((first, second) => getRank(first) - getRank(second));
}
