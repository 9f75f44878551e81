import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLocalDate, type LocalDate } from '@/domain/dates';

import type { AppThunk, RootState } from './types';

export const todaySlice = createSlice({
  name: 'today',
  // `openAccountSession` dispatches `refreshToday` before it returns the store.
  initialState: '',
  reducers: {
    todayChanged: (_today, action: PayloadAction<LocalDate>) => action.payload,
  },
});

export const selectToday = (state: RootState): LocalDate => state.today;

export function refreshToday(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(todaySlice.actions.todayChanged(getLocalDate(services.clock.getLocalNow())));
  };
}
