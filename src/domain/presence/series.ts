import { fromDayNumber, toDayNumber, type LocalDate } from '../dates';
import { countDays, type DayRange } from './dayRange';
import { getWindow, REQUIRED_DAYS } from './rules';
import type { Timeline } from './timeline';

/** A time when the total is under `REQUIRED_DAYS` again after having reached it. */
export interface ShortfallPeriod {
  /** The first date under `REQUIRED_DAYS`. */
  startDate: LocalDate;
  /** The first date back at `REQUIRED_DAYS`, or null if that is beyond the projection. */
  recoveryDate: LocalDate | null;
  lowestEligibleDays: number;
}

/** Returns the window of every reference day of `timeline`. Index 0 is today's. */
export function listWindows(timeline: Timeline): DayRange[] {
  const windows: DayRange[] = [];
  let day = timeline.today;
  while (day <= timeline.range.end) {
    // The window's length changes only on March 1, so one date calculation serves a whole year.
    const windowLength = countDays(getWindow(day));
    const endDay = Math.min(findNextMarchFirst(day), timeline.range.end + 1);
    for (; day < endDay; day++) windows.push({ start: day - windowLength, end: day });
  }
  return windows;
}

function findNextMarchFirst(day: number): number {
  const year = Number(fromDayNumber(day).slice(0, 4));
  const marchFirst = toDayNumber(`${year}-03-01`);
  return marchFirst > day ? marchFirst : toDayNumber(`${year + 1}-03-01`);
}

/** `totals[0]` is the total on `firstDay`. */
export function findShortfallPeriods(totals: number[], firstDay: number): ShortfallPeriod[] {
  const periods: ShortfallPeriod[] = [];
  let currentPeriod: ShortfallPeriod | null = null;
  let wasMet = false;
  totals.forEach((total, index) => {
    if (total >= REQUIRED_DAYS) {
      if (currentPeriod) currentPeriod.recoveryDate = fromDayNumber(firstDay + index);
      currentPeriod = null;
      wasMet = true;
    } else if (currentPeriod) {
      currentPeriod.lowestEligibleDays = Math.min(currentPeriod.lowestEligibleDays, total);
    } else if (wasMet) {
      const startDate = fromDayNumber(firstDay + index);
      currentPeriod = { startDate, recoveryDate: null, lowestEligibleDays: total };
      periods.push(currentPeriod);
    }
  });
  return periods;
}
