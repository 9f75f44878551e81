import {
  assertProperty,
  createDayOffsetArbitrary,
  createInput,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import { createReference } from '../../../tests/support/presence/reference';
import { findDateWithMargin, findDateWithoutPrePrCredit } from '.';

test('the margin date equals the day-by-day reference', () => {
  assertProperty([inputArbitrary, createDayOffsetArbitrary(0, 365)], (input, marginDays) => {
    expect(findDateWithMargin(input, marginDays)).toBe(
      createReference(input).findFirstDate(1095 + marginDays),
    );
  });
});

test('the date without pre-PR credit equals the day-by-day reference', () => {
  assertProperty([inputArbitrary], (input) => {
    const reference = createReference({ ...input, temporaryStartDate: null });
    expect(findDateWithoutPrePrCredit(input)).toBe(reference.findFirstDate(1095));
  });
});

test('without trips, a 30-day margin is reached 30 days after 1,095', () => {
  expect(findDateWithMargin(createInput(), 30)).toBe('2028-01-31');
});
