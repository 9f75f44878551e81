import { fromDayNumber, type LocalDate } from '../dates';
import type { DayRange } from './dayRange';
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
  for (let day = timeline.today; day <= timeline.range.end; day++) windows.push(getWindow(day));
  return windows;
}

/** `totals[0]` is the total on `firstDay`. */
export function findShortfallPeriods(totals: number[], firstDay: number): ShortfallPeriod[] {
  const periods: ShortfallPeriod[] = [];
  let wasMet = false;
  totals.forEach((total, index) => {
    const isMet = total >= REQUIRED_DAYS;
    const latestPeriod = periods[periods.length - 1];
    if (wasMet && !isMet) {
      const startDate = fromDayNumber(firstDay + index);
      periods.push({ startDate, recoveryDate: null, lowestEligibleDays: total });
    } else if (latestPeriod?.recoveryDate === null) {
      if (isMet) latestPeriod.recoveryDate = fromDayNumber(firstDay + index);
      else latestPeriod.lowestEligibleDays = Math.min(latestPeriod.lowestEligibleDays, total);
    }
    wasMet = isMet;
  });
  return periods;
}
