import { createSelector } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';
import { PROFILE_ID } from '@/domain/records/profile';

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

/** Returns undefined for an unknown or deleted `id`. */
export function selectRecordById<Name extends CollectionName>(
  state: RootState,
  name: Name,
  id: string,
): LiveRecord<Name> | undefined {
  const record = findRecord(state.records[name], id);
  return record?.deleted ? undefined : record;
}

export const selectTrips = createLiveRecordsSelector('trips');

export const selectCrossings = createLiveRecordsSelector('crossings');

export const selectProfile = (state: RootState) => selectRecordById(state, 'profile', PROFILE_ID);

const selectUsers = createLiveRecordsSelector('user');

export const selectUser = (state: RootState): LiveRecord<'user'> | undefined =>
  selectUsers(state)[0];
