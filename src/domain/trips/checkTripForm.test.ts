import { createCrossing, createProfile, createTrip } from '../../../tests/support/factories';
import { checkTripForm } from './checkTripForm';
import { toTripFormValues } from './tripForm';

const CONTEXT = {
  tripId: 'new',
  original: undefined,
  trips: [createTrip()],
  profile: createProfile(),
  now: '2024-03-01T09:41:00-05:00',
};

/** Each end is `date` or `date time`. Returns the problem codes by field. */
function getProblemCodes(departureText, returnText, context = {}) {
  const [departure, returnEnd] = [departureText, returnText].map((text) => {
    const [date, time = ''] = text.split(' ');
    return { date, time };
  });
  const values = { departure, return: returnEnd, destination: 'US', reason: null, note: '' };
  const problems = Object.entries(checkTripForm(values, { ...CONTEXT, ...context }));
  return Object.fromEntries(
    problems.flatMap(([path, problem]) => (problem ? [[path, problem.code]] : [])),
  );
}

test.each([
  ['a trip that starts on the day another returns', '2023-05-05', '2023-05-09'],
  ['a trip that returns on the day another starts', '2023-04-28', '2023-05-01'],
  ['a day trip on another trip’s first day', '2023-05-01', '2023-05-01'],
  ['an evening day trip without a return time', '2023-06-01 19:00', '2023-06-01'],
  ['an open trip that starts today', '2024-03-01', ''],
  ['a trip that starts on the first day of status', '2021-03-01', '2021-03-02'],
])('accepts %s', (_name, departure, returnEnd) => {
  expect(getProblemCodes(departure, returnEnd)).toEqual({});
});

test.each([
  ['', '2023-06-02', 'departure.date', 'dateRequired'],
  ['2023-02-29', '2023-06-02', 'departure.date', 'dateInvalid'],
  ['2021-02-28', '2021-03-02', 'departure.date', 'beforePrStart'],
  ['2024-02-01', '2024-03-02', 'return.date', 'dateInFuture'],
  ['2023-06-02', '2023-06-01', 'return.date', 'returnBeforeDeparture'],
  ['2023-06-01 19:00', '2023-06-01 08:00', 'return.time', 'returnBeforeDeparture'],
  ['2023-06-01 24:00', '2023-06-02', 'departure.time', 'timeInvalid'],
  ['2024-03-01 10:00', '', 'departure.time', 'timeInFuture'],
  ['2024-02-01', ' 10:00', 'return.time', 'timeWithoutDate'],
  ['2023-05-04', '2023-05-10', 'overlap', 'tripOverlap'],
  ['2023-05-03', '2023-05-03', 'overlap', 'tripOverlap'],
  ['2023-04-01', '', 'overlap', 'openTripOverlap'],
])('refuses "%s" to "%s" at %s with %s', (departure, returnEnd, path, code) => {
  expect(getProblemCodes(departure, returnEnd)).toEqual({ [path]: code });
});

test('the temporary start date is the lower bound when there is one', () => {
  const profile = createProfile({ temporaryStartDate: '2020-01-01' });
  expect(getProblemCodes('2019-12-31', '2020-01-02', { profile })).toEqual({
    'departure.date': 'beforeTemporaryStart',
  });
});

test('a tapped end keeps a time', () => {
  const original = { trip: createTrip(), crossings: [createCrossing()] };
  expect(getProblemCodes('2023-06-01', '2023-06-02', { original })).toEqual({
    'departure.time': 'timeRequired',
  });
});

test('unchanged dates are accepted even if they overlap', () => {
  const original = { trip: createTrip(), crossings: [] };
  const values = { ...toTripFormValues(original), note: 'Buffalo' };
  expect(checkTripForm(values, { ...CONTEXT, original })).toEqual({});
});
