import {
  assertProperty,
  createInput,
  createInputWithRangeArbitrary,
  createTrip,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import { createReference, listDates } from '../../../tests/support/presence/reference';
import {
  countDaysAbsentInRange,
  estimatePresence,
  getEligibilityWindow,
  sumPresenceInRange,
} from '.';

const inputWithRange = createInputWithRangeArbitrary(3000);

function listPastDates(range, today) {
  return listDates(range.startDate, range.endDate).filter((date) => date < today);
}

describe('sumPresenceInRange', () => {
  test('equals the day-by-day reference for the dates before today', () => {
    assertProperty([inputWithRange], ([input, range]) => {
      expect(sumPresenceInRange(input, range)).toMatchObject(
        createReference(input).sumDates(listPastDates(range, input.today)),
      );
    });
  });

  test("the default range gives today's estimate", () => {
    assertProperty([inputArbitrary], (input) => {
      const { isEligibilityWindow, ...sum } = sumPresenceInRange(
        input,
        getEligibilityWindow(input.today),
      );
      expect(isEligibilityWindow).toBe(true);
      expect(estimatePresence(input)).toMatchObject(sum);
    });
  });

  test('a range one day longer than the window is not the eligibility window', () => {
    const range = { startDate: '2021-05-31', endDate: '2026-05-31' };
    expect(sumPresenceInRange(createInput(), range).isEligibilityWindow).toBe(false);
  });
});

describe('countDaysAbsentInRange', () => {
  test('equals the day-by-day reference', () => {
    assertProperty([inputWithRange], ([input, range]) => {
      for (const trip of input.trips.slice(0, 3)) {
        const { isAbsent } = createReference({ ...input, trips: [trip], plannedTrips: [] });
        expect(countDaysAbsentInRange(trip, range, input.today)).toBe(
          listPastDates(range, input.today).filter(isAbsent).length,
        );
      }
    });
  });

  test('counts the first date of the range for a trip that straddles it', () => {
    const range = { startDate: '2026-01-01', endDate: '2026-01-31' };
    expect(
      countDaysAbsentInRange(createTrip('2025-12-20', '2026-01-05'), range, '2026-06-01'),
    ).toBe(4);
  });
});
