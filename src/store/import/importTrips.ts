import { createSelector } from '@reduxjs/toolkit';

import type { Trip } from '@/domain/records/trip';

import { preferencesSlice, selectPreferences } from '../preferencesSlice';
import { saveRecords } from '../records/saveRecords';
import { selectCrossings, selectTrips } from '../records/selectors';
import type { AppThunk } from '../types';

/** The trips of the last import on this phone that are not deleted. */
export const selectLastImportedTrips = createSelector(
  [selectTrips, selectPreferences],
  (trips, { lastImportTripIds }) => {
    const importedIds = new Set(lastImportTripIds);
    return trips.filter(({ id }) => importedIds.has(id));
  },
);

/** Stores `trips` and the list for Undo in one write. Resolves to whether it succeeded. */
export function importTrips(trips: Trip[]): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    const lastImportTripIds = trips.map(({ id }) => id);
    dispatch(preferencesSlice.actions.preferencesChanged({ lastImportTripIds }));
    return dispatch(saveRecords({ upsert: { trips } }));
  };
}

/** A trip with a crossing holds a real tap, such as the return of an imported open trip. */
export const selectUndoableTrips = createSelector(
  [selectLastImportedTrips, selectCrossings],
  (trips, crossings) => {
    const tappedTripIds = new Set(crossings.map(({ tripId }) => tripId));
    return trips.filter(({ id }) => !tappedTripIds.has(id));
  },
);

export function undoLastImport(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const tripIds = selectUndoableTrips(getState()).map(({ id }) => id);
    dispatch(preferencesSlice.actions.preferencesChanged({ lastImportTripIds: [] }));
    return dispatch(saveRecords({ remove: { trips: tripIds } }));
  };
}
