import {
  assertProperty,
  createDayOffsetArbitrary,
  createInput,
  createTrip,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import {
  createReference,
  listDates,
  listWindowDates,
  shiftDate,
  shiftYears,
} from '../../../tests/support/presence/reference';
import { estimateResidencyObligation } from '.';

/** The obligation as assessed on `input.today`, assuming no absence from that date on. */
function assessReference(input) {
  const { isAbsent, isPr } = createReference(input);
  const anniversary = shiftYears(input.prStartDate, 5, '02-28');
  const pastDates = listWindowDates(input.today).filter(isPr);
  const absenceDays = pastDates.filter(isAbsent).length;
  const presentDays = pastDates.length - absenceDays;
  const reachableDays = presentDays + listDates(input.today, shiftDate(anniversary, -1)).length;
  const statusIfShort = reachableDays >= 730 ? 'ON_TRACK' : 'NOT_MET';
  return {
    isFirstFiveYears: input.today < anniversary,
    presentDays,
    absenceDays,
    status: presentDays >= 730 ? 'MET' : statusIfShort,
  };
}

describe('estimateResidencyObligation', () => {
  test("IRCC's example has 458 absent days", () => {
    const input = createInput({
      today: '2023-01-01',
      prStartDate: '2020-03-14',
      trips: [createTrip('2020-09-30', '2022-01-02')],
    });
    expect(estimateResidencyObligation(input)).toEqual({
      isFirstFiveYears: true,
      period: { startDate: '2020-03-14', endDate: '2025-03-13' },
      presentDays: 565,
      absenceDays: 458,
      status: 'ON_TRACK',
      remainingAbsenceDays: 637,
    });
  });

  test('equals the day-by-day reference', () => {
    assertProperty(
      [inputArbitrary],
      (input) => {
        expect(estimateResidencyObligation(input)).toMatchObject(assessReference(input));
      },
      400,
    );
  });

  test('using every remaining absence day never fails a later assessment', () => {
    const offset = createDayOffsetArbitrary(0, 900);
    assertProperty(
      [inputArbitrary, offset, offset],
      (input, startOffset, assessmentOffset) => {
        const { status, remainingAbsenceDays } = estimateResidencyObligation(input);
        const departureDate = shiftDate(input.today, startOffset - 1);
        const returnDate = shiftDate(departureDate, remainingAbsenceDays + 1);
        const pastTrips = input.trips.map((trip) => ({
          ...trip,
          returnAt: [trip.returnAt ?? input.today, input.today].sort()[0],
        }));
        const laterAssessment = assessReference({
          ...input,
          today: shiftDate(returnDate, assessmentOffset),
          trips: [...pastTrips, createTrip(departureDate, returnDate)],
          plannedTrips: [],
        });
        if (remainingAbsenceDays > 0) expect(laterAssessment.status).not.toBe('NOT_MET');
        if (status === 'NOT_MET') expect(remainingAbsenceDays).toBe(0);
      },
      400,
    );
  });

  test.each([
    [1096, 'ON_TRACK'],
    [1097, 'NOT_MET'],
  ])('%i absent days in a first period of 1,826 are %s', (absenceDays, status) => {
    const input = createInput({
      today: shiftDate('2021-01-01', absenceDays + 1),
      prStartDate: '2021-01-01',
      trips: [createTrip('2021-01-01', null)],
    });
    expect(estimateResidencyObligation(input)).toMatchObject({ status, remainingAbsenceDays: 0 });
  });

  test('a PR start of February 29 has its fifth anniversary on February 28', () => {
    const { period } = estimateResidencyObligation(createInput({ prStartDate: '2024-02-29' }));
    expect(period.endDate).toBe('2029-02-27');
  });
});
