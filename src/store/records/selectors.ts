import { createSelector } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';
import { PROFILE_ID } from '@/domain/records/profile';
import { closeReturnedTrips } from '@/domain/records/tappedReturns';

import type { RootState } from '../types';
import { findRecord } from './recordList';
import type { LiveRecord } from './types';

/** Returns a memoized selector of a collection's records that are not deleted, unsorted. */
export function createLiveRecordsSelector<Name extends CollectionName>(
  name: Name,
): (state: RootState) => LiveRecord<Name>[] {
  return createSelector(
    [(state: RootState) => state.records[name]],
    (records) => records.filter((record) => !record.deleted) as LiveRecord<Name>[],
  );
}

export const selectCrossings = createLiveRecordsSelector('crossings');

const selectStoredTrips = createLiveRecordsSelector('trips');

/** Derived and never stored, because the two records of an Undo can be pulled in either order. */
const selectReturnedTrips = createSelector(
  [selectStoredTrips, selectCrossings],
  closeReturnedTrips,
);

/** A trip that is stored as open but has a return crossing is closed at that crossing's time. */
export const selectTrips = createSelector(
  [selectStoredTrips, selectReturnedTrips],
  (trips, returnedTripById): LiveRecord<'trips'>[] =>
    returnedTripById.size === 0
      ? trips
      : trips.map((trip) => returnedTripById.get(trip.id) ?? trip),
);

/** Returns undefined for an unknown or deleted `id`, and a trip as `selectTrips` has it. */
export function selectRecordById<Name extends CollectionName>(
  state: RootState,
  name: Name,
  id: string,
): LiveRecord<Name> | undefined {
  const returnedTrip = name === 'trips' ? selectReturnedTrips(state).get(id) : undefined;
  const record = returnedTrip ?? findRecord(state.records[name], id);
  return record?.deleted ? undefined : record;
}

export const selectProfile = (state: RootState) => selectRecordById(state, 'profile', PROFILE_ID);

const selectUsers = createLiveRecordsSelector('user');

export const selectUser = (state: RootState): LiveRecord<'user'> | undefined =>
  selectUsers(state)[0];
