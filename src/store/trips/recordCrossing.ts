import type { DateTime } from '@/domain/dates';
import type { Crossing, CrossingDirection } from '@/domain/records/crossing';
import { createTapRecords, getDoubleTapWaitMs } from '@/domain/trips/tap';

import { saveRecords } from '../records/saveRecords';
import { selectCrossings, selectProfile, selectRecordById } from '../records/selectors';
import { refreshToday } from '../todaySlice';
import type { AppThunk, RootState } from '../types';
import { selectNextDirection, selectOpenTrips } from './selectors';

export type TapResult =
  | {
      kind: 'RECORDED';
      crossings: Crossing[];
      tappedAt: Date;
      occurredAt: DateTime;
      whenStored: Promise<boolean>;
    }
  | { kind: 'DOUBLE_TAP'; waitMs: number }
  /** `direction` was outdated, for example by a crossing from another phone. */
  | { kind: 'WRONG_DIRECTION' };

/** Saves the crossing at once and without a location, so that a slow GPS fix can't lose it. */
export function recordCrossing(direction: CrossingDirection): AppThunk<TapResult> {
  return (dispatch, getState, { services }) => {
    dispatch(refreshToday());
    const state = getState();
    const now = services.clock.now();

    const waitMs = getDoubleTapWaitMs(selectCrossings(state), now);
    if (waitMs > 0) return { kind: 'DOUBLE_TAP', waitMs };
    if (direction !== selectNextDirection(state)) return { kind: 'WRONG_DIRECTION' };

    const occurredAt = services.clock.getLocalNow();
    const records = createTapRecords({
      openTrips: selectOpenTrips(state),
      defaultReason: selectProfile(state)?.defaultReason ?? null,
      occurredAt,
      createId: () => services.idGenerator.createId(),
    });
    const whenStored = dispatch(saveRecords({ upsert: records }));
    return {
      kind: 'RECORDED',
      crossings: records.crossings,
      tappedAt: now,
      occurredAt,
      whenStored,
    };
  };
}

/** Returns the stored versions of `crossings`, without those deleted since. */
export function selectCurrentCrossings(state: RootState, crossings: Crossing[]): Crossing[] {
  return crossings.flatMap(({ id }) => selectRecordById(state, 'crossings', id) ?? []);
}

/** Removes the trip that an exit opened, or reopens the trips that a return closed. */
export function undoCrossings(crossings: Crossing[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const getTripIds = (direction: CrossingDirection) =>
      crossings.filter((crossing) => crossing.direction === direction).map(({ tripId }) => tripId);

    const reopenedTrips = getTripIds('ENTER_CANADA')
      .flatMap((tripId) => selectRecordById(getState(), 'trips', tripId) ?? [])
      .map((trip) => ({ ...trip, returnAt: null }));

    return dispatch(
      saveRecords({
        upsert: { trips: reopenedTrips },
        remove: { trips: getTripIds('EXIT_CANADA'), crossings: crossings.map(({ id }) => id) },
      }),
    );
  };
}
