import { checkProfileForm } from './profileForm';

const VALID_VALUES = {
  displayName: '',
  prStartDate: '2022-01-01',
  temporaryStartDate: '',
  excludedPeriods: [],
  defaultReason: null,
  isInCanada: true,
  departureDate: '',
  destination: 'US',
};

test.each([
  [{ prStartDate: '2024-03-02' }, 'prStartDate', 'dateInFuture'],
  [{ temporaryStartDate: '2022-01-01' }, 'temporaryStartDate', 'temporaryStartNotBeforePr'],
  [{ temporaryStartDate: '2021-13-01' }, 'temporaryStartDate', 'dateInvalid'],
  [{ isInCanada: false }, 'departureDate', 'dateRequired'],
  [{ isInCanada: false, departureDate: '2021-12-31' }, 'departureDate', 'beforePrStart'],
  [
    { excludedPeriods: [{ startDate: '2023-02-01', endDate: '2023-01-31' }] },
    'excludedPeriods.0.endDate',
    'endBeforeStart',
  ],
])('%j is refused at %s with %s', (changes, path, code) => {
  expect(checkProfileForm({ ...VALID_VALUES, ...changes }, '2024-03-01')[path].code).toBe(code);
});

test('an excluded period can end in the future', () => {
  const excludedPeriods = [{ startDate: '2024-01-01', endDate: '2025-01-01' }];
  const problems = checkProfileForm({ ...VALID_VALUES, excludedPeriods }, '2024-03-01');
  expect(Object.values(problems).filter(Boolean)).toEqual([]);
});
