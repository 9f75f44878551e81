import { parseTravelHistory } from '.';

const TRIP = { departureDate: '2023-03-02', returnDate: '2023-03-10' };

test.each([
  '2023-03-02T02:00:00Z,2023-03-10T15:00:00Z',
  '2023-03-02T00:00:00Z,2023-03-10T15:00:00Z',
  '2023-03-02 07:59:00+00:00,2023-03-10',
  '2023-03-02 02:00:00+00,2023-03-10',
  '2023-02-20,2023-03-02 02:00 GMT',
  'Left,Returned,Departure time\n2023-03-02,2023-03-10,02:00 UTC',
  'Left (UTC),Returned (UTC)\n2023-03-02 02:00,2023-03-10 15:00',
])('a UTC time that can be the previous date in Canada needs a decision: %j', (text) => {
  expect(parseTravelHistory(text)).toMatchObject({
    trips: [],
    problems: [{ code: 'utcDate', value: '2023-03-02' }],
  });
});

test.each([
  ['has one date in all of Canada', '2023-03-02T08:00:00Z,2023-03-10T23:59:00Z'],
  ['is midnight at both ends', '2023-03-02T00:00:00.000Z,2023-03-10T00:00:00.000Z'],
])('a UTC time that %s gives its date and no time', (_, text) => {
  expect(parseTravelHistory(text).trips).toMatchObject([
    { ...TRIP, departureTime: null, returnTime: null },
  ]);
});

test('a time with a local offset keeps its date', () => {
  expect(parseTravelHistory('2023-03-02T02:00:00-05:00,2023-03-10').trips).toMatchObject([
    { ...TRIP, departureTime: '02:00:00-05:00' },
  ]);
});
