import { createSelector } from '@reduxjs/toolkit';

import type { ReviewContext } from '@/domain/import';

import { selectRequiredProfile } from '../presence/selectors';
import { selectTrips } from '../records/selectors';
import { selectToday } from '../todaySlice';

export const selectReviewContext = createSelector(
  [selectTrips, selectRequiredProfile, selectToday],
  (trips, profile, today): ReviewContext => ({ trips, profile, today }),
);
