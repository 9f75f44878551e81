import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from './types';

/** Settings of one account on one phone. They are stored but not synced. */
export interface Preferences {
  /** Null when the open-trip reminder is off. */
  reminderDays: number | null;
  lastImportTripIds: string[];
}

const initialState: Preferences = { reminderDays: null, lastImportTripIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(preferences, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, action.payload);
    },
  },
});

export const selectPreferences = (state: RootState): Preferences => state.preferences;

/** Resolves to whether the change was written to the phone. */
export function savePreferences(changes: Partial<Preferences>): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { writeState }) => {
    dispatch(preferencesSlice.actions.preferencesChanged(changes));
    return writeState();
  };
}
