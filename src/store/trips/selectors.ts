import { createSelector } from '@reduxjs/toolkit';

import type { CrossingDirection } from '@/domain/records/crossing';
import { needsPastTrips } from '@/domain/records/pastTrips';
import { DEFAULT_DESTINATION } from '@/domain/records/trip';
import { findOverlappingPairs } from '@/domain/trips/overlap';
import { sortTrips } from '@/domain/trips/tripOrder';

import { selectProfile, selectTrips, selectUser } from '../records/selectors';
import type { RootState } from '../types';

const RECENT_DESTINATION_COUNT = 4;

/** Oldest first. */
export const selectSortedTrips = createSelector([selectTrips], (trips) => sortTrips(trips));

/** Oldest first. There are several only if offline phones each opened one. */
export const selectOpenTrips = createSelector([selectTrips], (trips) =>
  sortTrips(trips.filter((trip) => trip.returnAt === null)),
);

/** The trip that the user has been away on the longest, or undefined in Canada. */
export const selectOpenTrip = (state: RootState) => selectOpenTrips(state)[0];

export const selectNextDirection = (state: RootState): CrossingDirection =>
  selectOpenTrip(state) ? 'ENTER_CANADA' : 'EXIT_CANADA';

export const selectOverlappingPairs = createSelector([selectSortedTrips], (trips) =>
  findOverlappingPairs(trips),
);

export const selectNeedsPastTrips = createSelector(
  [selectProfile, selectUser, selectTrips],
  (profile, user, trips) =>
    profile !== undefined && needsPastTrips(profile, user?.historyConfirmedFrom ?? null, trips),
);

/** The latest distinct destinations, always including the default one. */
export const selectRecentDestinations = createSelector([selectSortedTrips], (trips) => {
  const newestFirst = trips.map(({ destination }) => destination).reverse();
  return [...new Set([DEFAULT_DESTINATION, ...newestFirst])].slice(0, RECENT_DESTINATION_COUNT);
});
