import moment from 'moment';

import type { DateRange, LocalDate } from './dates';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the whole month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const month = moment.utc(date).locale('en').add(monthOffset, 'months');
  return {
    startDate: month.startOf('month').format(DATE_FORMAT),
    endDate: month.endOf('month').format(DATE_FORMAT),
  };
}

/** Returns 0 for January. */
export function getMonthIndex(date: LocalDate): number {
  return moment.utc(date).month();
}

/** Returns 0 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return moment.utc(date).day();
}
