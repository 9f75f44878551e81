import { createProfile, createTrip } from '../../../tests/support/factories';
import { parseTravelHistory, reviewImport } from '.';

function reviewText(text, trips = []) {
  const context = { trips, profile: createProfile(), today: '2024-03-01' };
  return reviewImport(parseTravelHistory(text).rows, context);
}

const getStatuses = (text, trips) => reviewText(text, trips).map(({ status }) => status);

test('a trip with the dates of a stored trip is a duplicate', () => {
  expect(getStatuses('2023-05-01,2023-05-05', [createTrip()])).toEqual(['duplicate']);
});

test('a repeated overnight trip is a duplicate', () => {
  expect(getStatuses('2023-05-01,2023-05-02\n'.repeat(2))).toEqual(['new', 'duplicate']);
});

test('each stored same-day trip matches one row', () => {
  const dayTrip = createTrip({ returnAt: '2023-05-01T18:00:00-04:00' });
  expect(getStatuses('2023-05-01,2023-05-01\n'.repeat(3), [dayTrip])).toEqual([
    'duplicate',
    'new',
    'new',
  ]);
});

test('a row without a return matches the stored open trip', () => {
  const openTrip = createTrip({ returnAt: null });
  expect(getStatuses('Left,Returned\n2023-05-01,', [openTrip])).toEqual(['duplicate']);
});

test('an overlap names the stored trip', () => {
  const trip = createTrip();
  expect(reviewText('2023-04-20,2023-05-02', [trip])).toMatchObject([
    { status: 'problem', tripProblem: { code: 'tripOverlap', trip } },
  ]);
});

test('two rows that overlap name each other', () => {
  expect(reviewText('2023-05-01,2023-05-09\n2023-05-03,2023-05-04')).toMatchObject([
    { status: 'problem', overlappingRow: { rowNumber: 2 } },
    { status: 'problem', overlappingRow: { rowNumber: 1 } },
  ]);
});

test('trips that share a boundary date are new', () => {
  expect(getStatuses('2023-05-05,2023-05-09', [createTrip()])).toEqual(['new']);
});

test.each([
  ['2020-01-01,2020-01-09', 'beforeStatus', 'beforePrStart'],
  ['2021-02-20,2021-03-09', 'problem', 'beforePrStart'],
  ['2024-02-20,2024-03-09', 'problem', 'dateInFuture'],
])('%s is outside the profile range: %s', (text, status, code) => {
  expect(reviewText(text)).toMatchObject([{ status, tripProblem: { code } }]);
});
