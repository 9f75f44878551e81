import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from '../types';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasWriteError: false },
  reducers: {
    writeSettled(persistence, action: PayloadAction<{ isWritten: boolean }>) {
      persistence.hasWriteError = !action.payload.isWritten;
    },
  },
});

/** True from a failed write to the phone until the next successful one. */
export const selectHasWriteError = (state: RootState) => state.persistence.hasWriteError;

export function retryWrite(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { writeState }) => writeState();
}
