import cases from '../../../tests/support/presence/cases.json';
import {
  assertProperty,
  createInput,
  createTrip,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import {
  createReference,
  listDates,
  listWindowDates,
  shiftDate,
} from '../../../tests/support/presence/reference';
import { estimatePresence } from '.';

describe('estimatePresence', () => {
  test.each(cases)('$name', ({ input, expected }) => {
    expect(estimatePresence(input)).toMatchObject(expected);
  });

  test('every term of the sum equals the day-by-day reference', () => {
    assertProperty(
      [inputArbitrary],
      (input) => {
        const dates = listWindowDates(input.today);
        expect(estimatePresence(input)).toMatchObject({
          ...createReference(input).sumDates(dates),
          window: { startDate: dates[0], endDate: dates.at(-1) },
        });
      },
      400,
    );
  });

  test('the eligibility date and the wait equal the day-by-day reference', () => {
    assertProperty(
      [inputArbitrary],
      (input) => {
        const eligibilityDate = createReference(input).findFirstDate(1095);
        const waitDays = eligibilityDate && listDates(input.today, eligibilityDate).length - 1;
        expect(estimatePresence(input)).toMatchObject({ eligibilityDate, waitDays });
      },
      400,
    );
  });

  test("plans and an expected return never change today's total", () => {
    assertProperty([inputArbitrary], (input) => {
      const recordedInput = { ...input, plannedTrips: [], expectedReturnDate: null };
      expect(estimatePresence(input).eligibleDays).toBe(
        estimatePresence(recordedInput).eligibleDays,
      );
    });
  });

  test.each([
    { prDays: 0, daysRemaining: 1095, progress: 0, isRequirementMet: false },
    { prDays: 1094, daysRemaining: 1, progress: 1094 / 1095, isRequirementMet: false },
    { prDays: 1095, daysRemaining: 0, progress: 1, isRequirementMet: true },
    { prDays: 1200, daysRemaining: 0, progress: 1, isRequirementMet: true },
  ])('$prDays days leave $daysRemaining remaining', (expected) => {
    const input = createInput({ prStartDate: shiftDate('2026-06-01', -expected.prDays) });
    expect(estimatePresence(input)).toMatchObject(expected);
  });

  test('a day that is both absent and excluded is subtracted once', () => {
    const input = createInput({
      trips: [createTrip('2026-03-01', '2026-03-12')],
      excludedPeriods: [{ startDate: '2026-03-10', endDate: '2026-03-14' }],
    });
    expect(estimatePresence(input).pr).toMatchObject({
      calendarDays: 516,
      absenceDays: 10,
      excludedDays: 3,
      countedDays: 503,
    });
  });

  test('a PR start date after today earns no PR days', () => {
    const input = createInput({ prStartDate: '2026-06-02' });
    expect(estimatePresence(input)).toMatchObject({ eligibleDays: 0, waitDays: 1096 });
  });

  test('a plan whose start date has passed leaves the projection', () => {
    const input = createInput({
      plannedTrips: [{ startDate: '2026-05-31', endDate: '2026-07-01' }],
    });
    expect(estimatePresence(input).eligibilityDate).toBe('2028-01-01');
  });

  test('an expected return in ten days delays the date by ten days', () => {
    const input = createInput({ trips: [createTrip('2026-05-20', null)] });
    const laterReturnInput = { ...input, expectedReturnDate: '2026-06-11' };
    expect(estimatePresence(laterReturnInput).waitDays).toBe(estimatePresence(input).waitDays + 10);
  });
});

describe('waitExplanation', () => {
  test('is null when every day of the wait adds to the total', () => {
    expect(estimatePresence(createInput()).waitExplanation).toBeNull();
  });

  test.each([
    [
      'DAYS_LEAVE_WINDOW',
      357,
      {
        today: '2027-01-10',
        prStartDate: '2020-01-01',
        trips: [createTrip('2023-01-01', '2025-01-21')],
      },
    ],
    ['FUTURE_ABSENCE', 28, { plannedTrips: [{ startDate: '2026-07-01', endDate: '2026-07-30' }] }],
    [
      'FUTURE_EXCLUDED_PERIOD',
      30,
      { excludedPeriods: [{ startDate: '2026-05-01', endDate: '2026-06-30' }] },
    ],
  ])('attributes the extra days to %s', (reason, dayCount, overrides) => {
    expect(estimatePresence(createInput(overrides)).waitExplanation).toMatchObject({
      mainReason: reason,
      daysByReason: { [reason]: dayCount },
    });
  });

  test('accounts for the whole difference between the wait and the days remaining', () => {
    assertProperty([inputArbitrary], (input) => {
      const { waitDays, daysRemaining, waitExplanation } = estimatePresence(input);
      const dayCounts = Object.values(waitExplanation?.daysByReason ?? {});
      const extraDays = dayCounts.reduce((sum, dayCount) => sum + dayCount, 0);
      expect(dayCounts.filter((dayCount) => dayCount < 0)).toEqual([]);
      if (waitDays === null) expect(extraDays).toBeGreaterThan(0);
      else expect(extraDays).toBe(waitDays - daysRemaining);
    });
  });
});
