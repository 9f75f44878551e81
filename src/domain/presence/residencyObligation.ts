import moment from 'moment';

import { toDayNumber, toLocalDate, type DateRange } from '../dates';
import { countDays, toDateRange } from './dayRange';
import { getWindow, WINDOW_YEARS } from './rules';
import { createTimeline } from './timeline';
import { sumPresence } from './totals';
import type { PresenceInput } from './types';

export const RESIDENCY_REQUIRED_DAYS = 730;

/** Five years without their leap days, less the required days: 1,095, which is never too many. */
const MAX_ABSENCE_DAYS = WINDOW_YEARS * 365 - RESIDENCY_REQUIRED_DAYS;

interface ResidencyObligation {
  /** True before the fifth anniversary of the PR start date. */
  isFirstFiveYears: boolean;
  /** The first five years as a PR, or after them the five years that end yesterday. */
  period: DateRange;
  /** Days in Canada in `period` through yesterday. */
  presentDays: number;
  /** Days absent in `period` through yesterday. */
  absenceDays: number;
  /** `ON_TRACK`: under 730 so far, with enough days left before the fifth anniversary. */
  status: 'MET' | 'ON_TRACK' | 'NOT_MET';
  /**
   * Further absent days, from today, that keep the obligation met whenever they are taken. A lower
   * bound: it does not add back old absences that leave the period. Plans are not subtracted.
   */
  remainingAbsenceDays: number;
}

/** Estimates the 730-day PR obligation. Excluded periods do not apply, and no day abroad counts. */
export function estimateResidencyObligation(input: PresenceInput): ResidencyObligation {
  const today = toDayNumber(input.today);
  const window = getWindow(today);
  const timeline = createTimeline({ ...input, excludedPeriods: [] }, window);
  const { countedDays: presentDays, absenceDays } = sumPresence(timeline, window).pr;

  // Moment moves February 29 to February 28, which is the earlier of the two possible deadlines.
  const anniversary = moment(input.prStartDate).add(WINDOW_YEARS, 'years');
  const anniversaryDay = toDayNumber(toLocalDate(anniversary.toDate()));
  const isFirstFiveYears = today < anniversaryDay;
  const period = {
    start: Math.max(window.start, timeline.prStartDay),
    end: Math.max(today, anniversaryDay),
  };
  const isReachable = countDays(period) - absenceDays >= RESIDENCY_REQUIRED_DAYS;
  const statusIfShort = isReachable ? 'ON_TRACK' : 'NOT_MET';
  return {
    isFirstFiveYears,
    period: toDateRange(period),
    presentDays,
    absenceDays,
    status: presentDays >= RESIDENCY_REQUIRED_DAYS ? 'MET' : statusIfShort,
    remainingAbsenceDays: Math.max(0, MAX_ABSENCE_DAYS - absenceDays),
  };
}
