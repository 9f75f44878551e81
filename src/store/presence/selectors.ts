import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/dates';
import { estimatePresence, isUpcomingPlan, type CalendarInput } from '@/domain/presence';
import type { Profile } from '@/domain/records/profile';
import { DEFAULT_USER_SETTINGS } from '@/domain/records/user';

import {
  createLiveRecordsSelector,
  selectProfile,
  selectTrips,
  selectUser,
} from '../records/selectors';
import { selectToday } from '../todaySlice';
import { selectOpenTrip } from '../trips/selectors';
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
  (today, { prStartDate, temporaryStartDate, excludedPeriods }, trips): CalendarInput => ({
    today,
    prStartDate,
    temporaryStartDate,
    excludedPeriods,
    trips,
    plannedTrips: [],
  }),
);

export const selectPresenceEstimate = createSelector([selectPresenceInput], estimatePresence);

/** Earliest first. */
const selectPlans = createSelector([createLiveRecordsSelector('plannedTrips')], (plans) =>
  [...plans].sort((first, second) => first.startDate.localeCompare(second.startDate)),
);

export const selectUpcomingPlans = createSelector([selectPlans, selectToday], (plans, today) =>
  plans.filter((plan) => isUpcomingPlan(plan, today)),
);

/** The plans whose start date has passed, which no projection counts. */
export const selectStartedPlans = createSelector([selectPlans, selectToday], (plans, today) =>
  plans.filter((plan) => !isUpcomingPlan(plan, today)),
);

export function selectSafetyMarginDays(state: RootState): number {
  return (selectUser(state) ?? DEFAULT_USER_SETTINGS).safetyMarginDays;
}

/** Null unless the stored date belongs to the open trip and has not passed. */
export function selectExpectedReturnDate(state: RootState): LocalDate | null {
  const expectedReturn = selectUser(state)?.expectedReturn;
  if (!expectedReturn || expectedReturn.tripId !== selectOpenTrip(state)?.id) return null;
  return expectedReturn.date >= selectToday(state) ? expectedReturn.date : null;
}

/** The recorded history with the upcoming plans and the open trip's expected return. */
export const selectProjectionInput = createSelector(
  [selectPresenceInput, selectUpcomingPlans, selectExpectedReturnDate],
  (input, plannedTrips, expectedReturnDate): CalendarInput => ({
    ...input,
    plannedTrips,
    expectedReturnDate,
  }),
);
