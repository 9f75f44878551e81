import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';

import { recordsPulled } from '../records/actions';
import type { AppThunk, RootState } from '../types';

interface ConnectionState {
  isOnline: boolean;
  /** Consecutive failures. A collection whose last pull succeeded has no entry. */
  pullFailureCounts: Partial<Record<CollectionName, number>>;
}

const initialState: ConnectionState = { isOnline: true, pullFailureCounts: {} };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkReported: (connection, { payload: isOnline }: PayloadAction<boolean>) =>
      isOnline === connection.isOnline ? connection : { isOnline, pullFailureCounts: {} },
    pullFailed({ pullFailureCounts }, { payload: name }: PayloadAction<CollectionName>) {
      pullFailureCounts[name] = (pullFailureCounts[name] ?? 0) + 1;
    },
    syncRequested(connection) {
      connection.pullFailureCounts = {};
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsPulled, ({ pullFailureCounts }, action) => {
      delete pullFailureCounts[action.payload.collectionName];
    }),
});

export const selectIsOnline = (state: RootState) => state.connection.isOnline;

/** Retries failed pushes and pulls without waiting for their backoff. */
export function requestSync(): AppThunk {
  return (dispatch, _getState, { retrySync }) => {
    retrySync();
    dispatch(connectionSlice.actions.syncRequested());
  };
}
