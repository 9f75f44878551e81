import { fromDayNumber, toDayNumber, type DateRange } from '../dates';

/** Day numbers from `start` up to but not including `end`. Empty if `end <= start`. */
export interface DayRange {
  start: number;
  end: number;
}

export function toDayRange({ startDate, endDate }: DateRange): DayRange {
  return { start: toDayNumber(startDate), end: toDayNumber(endDate) + 1 };
}

export function toDateRange({ start, end }: DayRange): DateRange {
  return { startDate: fromDayNumber(start), endDate: fromDayNumber(end - 1) };
}

export function intersectRanges(first: DayRange, second: DayRange): DayRange {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) };
}

export function countDays({ start, end }: DayRange): number {
  return Math.max(0, end - start);
}
