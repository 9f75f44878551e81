import { toDayNumber, type DateRange, type LocalDate } from '../dates';
import { getAbsentRange } from './absences';
import { countDays, intersectRanges, toDateRange, toDayRange, type DayRange } from './dayRange';
import { getWindow } from './rules';
import { createTimeline } from './timeline';
import { sumPresence } from './totals';
import type { PresenceInput, PresenceSum, TripDates } from './types';

export interface RangeSum extends PresenceSum {
  /**
   * True if the range's dates before today are exactly the five-year window. Only then is
   * `eligibleDays` the total to compare with `REQUIRED_DAYS`.
   */
  isEligibilityWindow: boolean;
}

/** Returns the five years that end the day before `referenceDate`: a report's default range. */
export function getEligibilityWindow(referenceDate: LocalDate): DateRange {
  return toDateRange(getWindow(toDayNumber(referenceDate)));
}

/** Applies the counting rules to the recorded days of `range`, which end yesterday at the latest. */
export function sumPresenceInRange(input: PresenceInput, range: DateRange): RangeSum {
  const today = toDayNumber(input.today);
  const window = getWindow(today);
  const pastRange = getPastRange(range, today);
  return {
    ...sumPresence(createTimeline(input, pastRange), pastRange),
    isEligibilityWindow: pastRange.start === window.start && pastRange.end === window.end,
  };
}

/** Returns the absent days of `trip` that are inside `range` and before `today`. */
export function countDaysAbsentInRange(
  trip: TripDates,
  range: DateRange,
  today: LocalDate,
): number {
  const todayNumber = toDayNumber(today);
  return countDays(
    intersectRanges(getAbsentRange(trip, todayNumber), getPastRange(range, todayNumber)),
  );
}

function getPastRange(range: DateRange, today: number): DayRange {
  return intersectRanges(toDayRange(range), { start: -Infinity, end: today });
}
