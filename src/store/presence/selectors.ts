import { createSelector } from '@reduxjs/toolkit';

import { estimatePresence, type PresenceInput } from '@/domain/presence';
import type { Profile } from '@/domain/records/profile';

import { selectProfile, selectTrips } from '../records/selectors';
import { selectToday } from '../todaySlice';
import type { RootState } from '../types';

/** For the screens behind Profile setup, which the navigator shows only when a profile exists. */
export function selectRequiredProfile(state: RootState): Profile {
  const profile = selectProfile(state);
  if (!profile) throw new Error('selectRequiredProfile was called before a profile was saved');
  return profile;
}

/** The recorded history, without plans. */
export const selectPresenceInput = createSelector(
  [selectToday, selectRequiredProfile, selectTrips],
  (today, { prStartDate, temporaryStartDate, excludedPeriods }, trips): PresenceInput => ({
    today,
    prStartDate,
    temporaryStartDate,
    excludedPeriods,
    trips,
    plannedTrips: [],
  }),
);

export const selectPresenceEstimate = createSelector([selectPresenceInput], estimatePresence);
