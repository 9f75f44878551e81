import { parseTravelHistory } from '.';

const TRIP = { departureDate: '2024-02-27', returnDate: '2024-03-02' };
const DATES = '2024-02-27,2024-03-02';

const getCodes = (text) => parseTravelHistory(text).problems.map(({ code }) => code);
const getFirstTrip = (text, options) => parseTravelHistory(text, options).trips[0];

test.each([
  '2/27/2024,3/2/2024',
  '27.02.24;02.03.24',
  '27-Feb-24\t2-Mar-24',
  '27 Feb 24,2 Mar 24',
  'Feb-27-24,Mar-2-24',
  'Feb 27, 24 to Mar 2, 24',
  '20240227|20240302',
  'Feb 27, 2024,Mar 2, 2024',
  '"Tuesday, February 27th, 2024","Saturday, March 2nd, 2024"',
  '1. Feb 27, 2024 - Mar 2, 2024 (Mexico)',
  'From 27 February 2024 to 2 March 2024',
  'du mar. 27 févr. 2024 au sam. 2 mars 2024',
  `My trips\n\n,,\nLEFT,RETURNED\n\n${DATES}\n,,`,
  'Returned,Left\n2024-03-02,2024-02-27',
  'Left US,Entered US\n2024-03-02,2024-02-27',
  `Booked,Date out,Date in\n2024-01-15,${DATES}`,
  'Date de retour;Date de départ\n2024-03-02;2024-02-27',
])('reads the trip in %j', (text) => {
  expect(parseTravelHistory(text)).toMatchObject({ trips: [TRIP], problems: [] });
});

test.each([
  ['missingReturn', `${DATES}\n2024-04-01,`],
  ['missingDeparture', `${DATES}\n,2024-04-01`],
  ['unknownDate', `${DATES}\n2024-04-01,2024-04-31`],
  ['unknownDate', `${DATES}\n2024-04-01,Easter`],
  ['returnBeforeDeparture', `${DATES}\n2024-04-05,2024-04-01`],
  ['unreadableRow', `${DATES}\nlast summer,two weeks`],
  ['unreadableRow', `2023-01-01,2023-01-05\nLeft,Returned\n${DATES}`],
  ['unreadableRow', `Left,Returned,,\n${DATES},2024-04-01,2024-04-05`],
  ['unknownDestination', `Left,Returned,Where\n${DATES},Atlantis`],
  ['unknownReason', `Left,Returned,Reason\n${DATES},Dentist`],
  ['noteTooLong', `Left,Returned,Note\n${DATES},${'x'.repeat(201)}`],
  ['unclosedQuote', `${DATES},"late\n2024-04-01,2024-04-05,ok`],
  ['unclosedQuote', `${DATES},"\n2024-04-01,2024-04-05,"`],
  ['unclearColumns', `${DATES},2024-04-01,2024-04-05`],
  ['reversedColumns', 'Arrival,Departure\n2024-02-27,2024-03-02\n2024-04-01,2024-04-05'],
  ['mixedDateOrder', '27/02/2024,02/03/2024\n04/15/2024,04/19/2024'],
  ['ambiguousDateOrder', '24-02-27,24-03-02'],
  ['noDates', 'Departure,Return\nMarch 1-15,April 3-20'],
  ['noDates', 'March 1 - 15, 2023 India\nApril 3–20, 2023 Mexico'],
  ['noDates', '5 Dec-20 Jan India\n3/1-15 Mexico'],
  ['unknownDate', `${DATES}\n2024-04-01,April 3-20`],
  ['noDates', 'Feb 27 10:00 to Mar 2 14:00'],
])('reports %s for %j', (code, text) => {
  expect(getCodes(text)).toEqual([code]);
});

describe('a row above the data', () => {
  test.each([
    'Dec 2022 to Jan 2023,India',
    '44930,44960,India',
    'India 5 Dec to 20 Jan',
    'Detroit March 1-15',
    '12/2022,01/2023,Detroit',
    'Christmas 2022,India',
    'flew out in March,back in May,India',
  ])('%j needs a decision', (line) => {
    expect(parseTravelHistory(`${line}\n${DATES},Mexico`)).toMatchObject({
      trips: [TRIP],
      problems: [{ code: 'unreadableRow', row: { rowNumber: 1 } }],
    });
  });

  test.each([
    'Trips 2019–2024',
    'US trips',
    'sep=,',
    'Exported on 2025-01-10',
    'Went,Came,Country',
  ])('%j is a heading', (line) => {
    const history = parseTravelHistory(`${line}\n${DATES},Mexico`);
    expect(history).toMatchObject({ trips: [TRIP], problems: [] });
  });
});

test('applies the chosen date order', () => {
  expect(getFirstTrip('24-02-27,24-03-02', { dateOrder: 'yearFirst' })).toMatchObject(TRIP);
});

test('returns the oldest trip first', () => {
  expect(getFirstTrip(`2024-04-01,2024-04-05\n${DATES}`)).toMatchObject(TRIP);
});

test('keeps the times that the file gives', () => {
  expect(getFirstTrip('2024-02-27 9:05 PM,2024-03-02T23:30:00-08:00')).toMatchObject({
    ...TRIP,
    departureTime: '21:05:00',
    returnTime: '23:30:00-08:00',
  });
});

test('finds the destination, reason and note of a table without a header', () => {
  expect(getFirstTrip(`${DATES},Beach,Vacances,Mexique`)).toMatchObject({
    destination: 'MX',
    reason: 'TOURISM',
    note: 'Beach',
  });
});

test.each([
  ['Where', 'u.s.a.', 'US'],
  ['Where', 'États-Unis', 'US'],
  ['Where', 'Buffalo, NY', 'US'],
  ['Where', 'Paris, France', 'FR'],
  ['Where', 'France, Italy', null],
  ['Where', 'Georgia', null],
  ['Where', 'Congo', null],
  ['Where', 'Canada', null],
  ['Country', 'Georgia', 'GE'],
  ['Country', 'IN', 'IN'],
])('under "%s", "%s" is the destination %s', (header, text, destination) => {
  expect(getFirstTrip(`Left,Returned,${header}\n${DATES},"${text}"`)).toMatchObject({
    destination,
  });
});
