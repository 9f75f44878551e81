import { createSlice } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';
import type { PullCursor } from '@/services/remoteDatabase';

import { recordsPulled } from '../records/actions';

interface PullProgress {
  cursor: PullCursor | null;
  /** True once the collection has been pulled to its end. It never becomes false again. */
  isFirstPullDone: boolean;
}

const initialState: Partial<Record<CollectionName, PullProgress>> = {};

export const pullProgressSlice = createSlice({
  name: 'pullProgress',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(recordsPulled, (progressByName, { payload }) => {
      const { collectionName, cursor, hasMore } = payload;
      const progress = (progressByName[collectionName] ??= { cursor, isFirstPullDone: false });
      if (cursor) progress.cursor = cursor;
      if (!hasMore) progress.isFirstPullDone = true;
    }),
});
