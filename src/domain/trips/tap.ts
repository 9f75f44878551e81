import type { DateTime } from '../dates';
import type { Crossing, CrossingDirection } from '../records/crossing';
import { DEFAULT_DESTINATION, type Trip, type TripReason } from '../records/trip';

const DOUBLE_TAP_WINDOW_MS = 60_000;

/** Returns how long taps are still ignored, or 0. A tap that was undone does not count. */
export function getDoubleTapWaitMs(crossings: readonly Crossing[], now: Date): number {
  const nowMs = now.getTime();
  let waitMs = 0;
  for (const { tappedAt } of crossings) {
    // The absolute value keeps a tap from another phone's fast clock from blocking for hours.
    const remainingMs = DOUBLE_TAP_WINDOW_MS - Math.abs(nowMs - tappedAt);
    if (remainingMs > waitMs) waitMs = remainingMs;
  }
  return waitMs;
}

interface TapContext {
  openTrips: readonly Trip[];
  defaultReason: TripReason | null;
  occurredAt: DateTime;
  createId: () => string;
}

/**
 * Returns the records of the next crossing. A return closes every open trip: two offline phones
 * can each open one, and whichever the user keeps needs its return.
 */
export function createTapRecords({ openTrips, defaultReason, occurredAt, createId }: TapContext) {
  const direction: CrossingDirection = openTrips.length === 0 ? 'EXIT_CANADA' : 'ENTER_CANADA';

  const trips: Trip[] =
    direction === 'ENTER_CANADA'
      ? openTrips.map((trip) => ({ ...trip, returnAt: occurredAt }))
      : [
          {
            id: createId(),
            departureAt: occurredAt,
            returnAt: null,
            destination: DEFAULT_DESTINATION,
            method: 'TAP',
            reason: defaultReason,
            note: '',
          },
        ];

  const crossings = trips.map((trip): Crossing => ({
    id: createId(),
    tripId: trip.id,
    direction,
    occurredAt,
    tappedAt: Date.parse(occurredAt),
    latitude: null,
    longitude: null,
    accuracyM: null,
    locationSource: 'NONE',
  }));

  return { trips, crossings };
}

/** True if the crossing's time was edited, so that its location is from another moment. */
export function isCrossingCorrected({ occurredAt, tappedAt }: Crossing): boolean {
  return Date.parse(occurredAt) !== tappedAt;
}
