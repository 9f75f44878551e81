import { getWindow } from './rules';
import type { Timeline } from './timeline';
import { countEligibleDays, sumStatus } from './totals';
import type { WaitExplanation, WaitReason } from './types';

/** Returns the first day from today with at least `targetDays`, or null if `timeline` has none. */
export function findFirstDayWithTotal(timeline: Timeline, targetDays: number): number | null {
  let day = timeline.today;
  while (day <= timeline.range.end) {
    const shortfall = targetDays - countEligibleDays(timeline, getWindow(day));
    if (shortfall <= 0) return day;
    // The total rises by at most 1 a day, so no day before `day + shortfall` can reach the target.
    day += shortfall;
  }
  return null;
}

/** Attributes the days before `endDay` that do not raise the total. Null if there are none. */
export function explainWait(timeline: Timeline, endDay: number): WaitExplanation | null {
  const wait = sumStatus(timeline, { start: timeline.today, end: endDay });
  const gainedDays =
    countEligibleDays(timeline, getWindow(endDay)) -
    countEligibleDays(timeline, getWindow(timeline.today));
  if (gainedDays === wait.calendarDays) return null;

  const daysByReason: Record<WaitReason, number> = {
    DAYS_LEAVE_WINDOW: wait.countedDays - gainedDays,
    FUTURE_ABSENCE: wait.absenceDays,
    FUTURE_EXCLUDED_PERIOD: wait.excludedDays,
  };
  const mainReason = (Object.keys(daysByReason) as WaitReason[]).reduce((largest, reason) =>
    daysByReason[reason] > daysByReason[largest] ? reason : largest,
  );
  return { mainReason, daysByReason };
}
