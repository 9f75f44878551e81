import { countDays, intersectRanges, toDateRange, type DayRange } from './dayRange';
import { calculateEligibleDays, calculatePrePrCredit } from './rules';
import type { Timeline } from './timeline';
import type { PresenceSum, StatusSum } from './types';

/** Returns the total for `range` with every term of its sum. */
export function sumPresence(timeline: Timeline, range: DayRange): PresenceSum {
  const { prStartDay, statusStartDay } = timeline;
  const pr = sumStatus(timeline, intersectRanges(range, { start: prStartDay, end: Infinity }));
  const prePr = sumStatus(
    timeline,
    intersectRanges(range, { start: statusStartDay, end: prStartDay }),
  );
  return {
    pr,
    prePr,
    prDays: pr.countedDays,
    prePrDays: prePr.countedDays,
    prePrCredit: calculatePrePrCredit(prePr.countedDays),
    eligibleDays: countEligibleDays(timeline, range),
    absenceDays: timeline.countAbsentDays(range.start, range.end),
  };
}

/** Returns only the total for a range, for callers that evaluate many reference days. */
export function countEligibleDays(timeline: Timeline, { start, end }: DayRange): number {
  const { prStartDay, statusStartDay, countPresentDays } = timeline;
  // Most windows of a projection hold PR days only.
  if (start >= prStartDay) return countPresentDays(start, end);
  return calculateEligibleDays(
    countPresentDays(prStartDay, end),
    countPresentDays(Math.max(start, statusStartDay), Math.min(end, prStartDay)),
  );
}

export function sumStatus(timeline: Timeline, range: DayRange): StatusSum {
  const calendarDays = countDays(range);
  const absenceDays = timeline.countAbsentDays(range.start, range.end);
  const countedDays = timeline.countPresentDays(range.start, range.end);
  return {
    range: calendarDays > 0 ? toDateRange(range) : null,
    calendarDays,
    absenceDays,
    excludedDays: calendarDays - absenceDays - countedDays,
    countedDays,
  };
}
