import { countDaysAbsent } from '../presence';
import { isReversed } from './importRow';
import type { DateOrder, DateOrderQuestion, HistorySource, ImportRow } from './types';

function sumDaysAbsent(rows: ImportRow[]): number {
  let total = 0;
  for (const { departureDate, returnDate } of rows) {
    if (departureDate === null || returnDate === null) continue;
    total += countDaysAbsent({ departureAt: departureDate, returnAt: returnDate }, returnDate);
  }
  return total;
}

/** Most dates like 27/02/24 are also real with the year first, but then trips end before they start. */
function isYearFirstPlausible(source: HistorySource, otherOrders: DateOrder[]): boolean {
  const shortYearDates = source.dates.filter((date) => date.hasShortYear);
  if (shortYearDates.length === 0 || shortYearDates.some((date) => !date.yearFirst)) return false;
  const countReversed = (order: DateOrder) => source.createRows(order).filter(isReversed).length;
  return countReversed('yearFirst') <= Math.min(...otherOrders.map(countReversed));
}

/** Returns the only order that fits every date of `source`, or the question to ask the user. */
export function inferDateOrder(source: HistorySource): DateOrder | DateOrderQuestion {
  const { dates } = source;
  const needsDayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const needsMonthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  const firstOrder = needsMonthFirst && !needsDayFirst ? 'monthFirst' : 'dayFirst';

  const orders: DateOrder[] = [firstOrder];
  if (needsDayFirst === needsMonthFirst) orders.push('monthFirst');
  if (isYearFirstPlausible(source, orders)) orders.push('yearFirst');

  const example = dates.find((date) => orders.some((order) => date[order] !== date[firstOrder]));
  if (!example) return firstOrder;
  return {
    code: needsDayFirst && needsMonthFirst ? 'mixedDateOrder' : 'ambiguousDateOrder',
    exampleText: example.text,
    choices: orders.map((dateOrder) => ({
      dateOrder,
      exampleDate: example[dateOrder],
      daysAbsent: sumDaysAbsent(source.createRows(dateOrder)),
    })),
  };
}
