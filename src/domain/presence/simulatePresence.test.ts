import {
  assertProperty,
  createInput,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import { createReference, listProjectionDates } from '../../../tests/support/presence/reference';
import { simulatePresence } from '.';

function listReferenceShortfalls(input) {
  const dates = listProjectionDates(input.today);
  const totals = dates.map(createReference(input).getTotal);
  const pattern = totals.map((total) => (total >= 1095 ? '+' : '-')).join('');
  return [...pattern.matchAll(/(?<=\+)-+/g)].map(({ index, 0: { length } }) => ({
    startDate: dates[index],
    recoveryDate: dates[index + length] ?? null,
    lowestEligibleDays: Math.min(...totals.slice(index, index + length)),
  }));
}

describe('simulatePresence', () => {
  test('both curves equal the day-by-day reference', () => {
    assertProperty(
      [inputArbitrary],
      (input) => {
        const dates = listProjectionDates(input.today);
        const { withPlans, withoutPlans } = simulatePresence(input);
        expect(withPlans.totalsByDay).toEqual(dates.map(createReference(input).getTotal));
        expect(withoutPlans.totalsByDay).toEqual(
          dates.map(createReference({ ...input, plannedTrips: [] }).getTotal),
        );
      },
      80,
    );
  });

  test('both dates and their shift equal the day-by-day reference', () => {
    assertProperty(
      [inputArbitrary],
      (input) => {
        const dates = listProjectionDates(input.today);
        const dateWithPlans = createReference(input).findFirstDate(1095);
        const dateWithoutPlans = createReference({ ...input, plannedTrips: [] }).findFirstDate(
          1095,
        );
        expect(simulatePresence(input)).toMatchObject({
          withPlans: { eligibilityDate: dateWithPlans },
          withoutPlans: { eligibilityDate: dateWithoutPlans },
          shiftDays:
            dateWithPlans && dates.indexOf(dateWithPlans) - dates.indexOf(dateWithoutPlans),
        });
      },
      80,
    );
  });

  test('the shortfall periods equal the day-by-day reference', () => {
    assertProperty([inputArbitrary], (input) => {
      expect(simulatePresence(input).withPlans.shortfallPeriods).toEqual(
        listReferenceShortfalls(input),
      );
    });
  });

  test('a 30-day plan shifts the date by its 28 absent days', () => {
    const input = createInput({
      plannedTrips: [{ startDate: '2026-07-01', endDate: '2026-07-30' }],
    });
    expect(simulatePresence(input).shiftDays).toBe(28);
  });

  test('a long plan takes a met total back under 1,095 until its days leave the window', () => {
    const input = createInput({
      prStartDate: '2020-01-01',
      plannedTrips: [{ startDate: '2026-06-01', endDate: '2028-07-01' }],
    });
    expect(simulatePresence(input).withPlans.shortfallPeriods).toEqual([
      { startDate: '2028-06-04', recoveryDate: '2031-07-01', lowestEligibleDays: 1066 },
    ]);
  });
});
