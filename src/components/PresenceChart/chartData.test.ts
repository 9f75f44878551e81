import { simulatePresence } from '@/domain/presence';

import {
  assertProperty,
  createInput,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import { createReference, listProjectionDates } from '../../../tests/support/presence/reference';
import { createChartData, listMonthTicks } from './chartData';

const createData = (input) => createChartData(input, simulatePresence(input));

/** Returns the value that the straight lines through `corners` have on each day. */
function interpolateTotals(corners) {
  const totals = [corners[0].total];
  corners.slice(1).forEach((end, index) => {
    const start = corners[index];
    const slope = (end.total - start.total) / (end.day - start.day);
    for (let day = start.day + 1; day <= end.day; day++) {
      totals.push(start.total + slope * (day - start.day));
    }
  });
  return totals;
}

test('the drawn curves pass through the reference total of every day', () => {
  assertProperty(
    [inputArbitrary],
    (input) => {
      const { lastDay, withPlans, withoutPlans } = createData(input);
      const dates = listProjectionDates(input.today).slice(0, lastDay + 1);
      expect(interpolateTotals(withPlans.corners)).toEqual(
        dates.map(createReference(input).getTotal),
      );
      expect(interpolateTotals(withoutPlans.corners)).toEqual(
        dates.map(createReference({ ...input, plannedTrips: [] }).getTotal),
      );
    },
    30,
  );
});

test('both curves and their eligibility dates lie inside the axes', () => {
  assertProperty([inputArbitrary], (input) => {
    const data = createData(input);
    for (const { corners, waitDays } of [data.withPlans, data.withoutPlans]) {
      const totals = corners.map(({ total }) => total);
      expect(Math.min(...totals)).toBeGreaterThanOrEqual(data.minTotal);
      expect(Math.max(...totals)).toBeLessThanOrEqual(data.maxTotal);
      expect(waitDays ?? 0).toBeLessThanOrEqual(data.lastDay);
    }
  });
});

test('a straight curve keeps only its two ends', () => {
  expect(createData(createInput()).withPlans.corners).toHaveLength(2);
});

test('the chart extends to a plan after the eligibility date', () => {
  const plannedTrips = [{ startDate: '2029-06-01', endDate: '2029-06-11' }];

  expect(createData(createInput({ plannedTrips })).plans).toEqual([
    { startDay: 1096, endDay: 1106 },
  ]);
});

test('the ticks of one year fall on the first days of quarters', () => {
  expect(listMonthTicks('2027-01-10', 365, 5)).toEqual([
    { day: 81, date: '2027-04-01' },
    { day: 172, date: '2027-07-01' },
    { day: 264, date: '2027-10-01' },
    { day: 356, date: '2028-01-01' },
  ]);
});
