import { fromDayNumber } from '../dates';
import { toDateRange } from './dayRange';
import { explainWait, findFirstDayWithTotal } from './projection';
import { getWindow, REQUIRED_DAYS } from './rules';
import { createTimeline, type Timeline } from './timeline';
import { sumPresence } from './totals';
import type { PresenceEstimate, PresenceInput } from './types';

/** Returns today's total with its sum, and the first date on which it reaches `REQUIRED_DAYS`. */
export function estimatePresence(input: PresenceInput): PresenceEstimate {
  return estimateFromTimeline(createTimeline(input));
}

export function estimateFromTimeline(timeline: Timeline): PresenceEstimate {
  const window = getWindow(timeline.today);
  const sum = sumPresence(timeline, window);
  const eligibilityDay = findFirstDayWithTotal(timeline, REQUIRED_DAYS);
  return {
    ...sum,
    window: toDateRange(window),
    daysRemaining: Math.max(0, REQUIRED_DAYS - sum.eligibleDays),
    progress: Math.min(1, sum.eligibleDays / REQUIRED_DAYS),
    isRequirementMet: sum.eligibleDays >= REQUIRED_DAYS,
    eligibilityDate: eligibilityDay === null ? null : fromDayNumber(eligibilityDay),
    waitDays: eligibilityDay === null ? null : eligibilityDay - timeline.today,
    waitExplanation: explainWait(timeline, eligibilityDay ?? timeline.range.end),
  };
}
