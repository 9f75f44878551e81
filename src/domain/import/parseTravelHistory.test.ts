import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeText, MAX_BYTE_COUNT, MAX_ROW_COUNT, parseTravelHistory } from '.';
import expectedResults from './fixtures/expected.json';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
const getDates = (text, options) =>
  parseTravelHistory(text, options).trips.map(({ departureDate, returnDate }) => ({
    departureDate,
    returnDate,
  }));
const getCodes = (text) => parseTravelHistory(text).problems.map(({ code }) => code);

describe('the samples', () => {
  test.each(Object.entries(expectedResults))('%s gives its trips', (name, expected) => {
    expect(getDates(readFixture(name))).toEqual(expected.trips);
    expect(getCodes(readFixture(name))).toHaveLength(expected.problems?.length ?? 0);
  });

  test('the incomplete I-94 names each unpaired or repeated row', () => {
    expect(parseTravelHistory(readFixture('i94_incomplete.txt')).problems).toMatchObject([
      { code: 'missingDeparture', row: { rowNumber: 8, returnDate: '2024-01-07' } },
      { code: 'missingReturn', row: { rowNumber: 7, departureDate: '2024-03-04' } },
      { code: 'duplicateRow', row: { rowNumber: 3, departureDate: '2024-07-02' } },
      { code: 'missingReturn', row: { rowNumber: 1, departureDate: '2024-11-18' } },
    ]);
  });

  test('the ambiguous dates give the absence of each order', () => {
    const [question] = parseTravelHistory(readFixture('spreadsheet_ambiguous_dates.csv')).problems;
    expect(question.choices).toMatchObject([
      { dateOrder: 'dayFirst', daysAbsent: 1 },
      { dateOrder: 'monthFirst', daysAbsent: 60 },
    ]);
  });
});

describe('an I-94 history', () => {
  const text = readFixture('i94_tabs.txt');
  const [header, ...lines] = text.trim().split('\n');
  const getDate = (line) => line.split('\t')[1];
  const pageHeading =
    '1/10/25, 9:41 AM I94 Official Website\nArrival/Departure History\nPage 2 of 2';

  test.each(
    Object.entries({
      'spaces between cells': text.replaceAll('\t', ' '),
      'one cell on each line': text.replaceAll('\t', '\n'),
      'all rows on one line': text.replace(/\s+/g, ' '),
      'the columns reversed': text.replace(/.+/g, (line) =>
        line.split('\t').toReversed().join('\t'),
      ),
      'no row numbers': text.replace(/^\w+\t/gm, ''),
      'quoted CSV cells': text.replace(/[^\t\n]+/g, '"$&"').replaceAll('\t', ','),
      'month-first dates': text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1'),
      'page headings': [header, ...lines.slice(0, 4), pageHeading, header, ...lines.slice(4)].join(
        '\n',
      ),
      'the oldest row first': lines
        .toReversed()
        .join('\n')
        .replace(/^\w+\t/gm, ''),
      'rows sorted by date': lines
        .toSorted((a, b) => getDate(a).localeCompare(getDate(b)))
        .join('\n'),
    }),
  )('with %s gives the same trips', (_, variant) => {
    expect(getDates(variant)).toEqual(expectedResults['i94_tabs.txt'].trips);
    expect(getCodes(variant)).toEqual([]);
  });

  test('pasted twice gives each trip once', () => {
    expect(getDates(text + text)).toEqual(expectedResults['i94_tabs.txt'].trips);
  });

  test('keeps two round trips on one date', () => {
    expect(getDates('2024-06-08 Departure 427\n2024-06-08 Arrival PBB\n'.repeat(2))).toHaveLength(
      2,
    );
  });

  test.each(['11 2024-02-01 Arival TOR', '11 2024-02 Arrival TOR', 'TOR 11 2024-02-01'])(
    'reports the malformed row "%s"',
    (line) => {
      expect(getCodes(text + line)).toEqual(['unreadableRow']);
    },
  );

  describe.each(Object.entries({ tabs: '\t', 'line breaks': '\n' }))(
    'with %s and two arrivals on one date',
    (_, separator) => {
      const createText = (location) =>
        `1 2023-03-20 Departure DET\n2 2023-03-01 Arrival 840\n3 2023-03-01 Arrival ${location}`.replaceAll(
          ' ',
          separator,
        );

      test('at one location has a duplicate', () => {
        expect(getCodes(createText('840'))).toEqual(['duplicateRow']);
      });

      test('at two locations has a trip without a return', () => {
        expect(getCodes(createText('BUF'))).toEqual(['missingReturn']);
      });
    },
  );

  test('with its header needs no locations', () => {
    expect(getDates('Row Date Type\n1 2023-03-20 Departure\n2 2023-03-01 Arrival')).toEqual([
      { departureDate: '2023-03-01', returnDate: '2023-03-20' },
    ]);
  });

  test('copied column by column is refused', () => {
    expect(getCodes('2024-03-02\n2024-02-27\nDeparture\nArrival')).toEqual(['misalignedI94']);
  });
});

test.each([
  '2023-01-05 Departure from Canada\n2023-01-20 Arrival in Canada',
  'Departure: 2023-01-05\nReturn: 2023-01-20\nDeparture: 2023-03-05\nReturn: 2023-03-20',
  'Date,Type\n2023-01-05,Departure\n2023-01-20,Arrival',
  '2023-01-05 Departure DEL\n2023-01-20 Return DEL',
  '2023-01-05 Departure DEL\n2023-01-20 Arrival YYZ\n2023-03-05 Departure MEX',
  '2023-01-05 Départ du Canada\n2023-01-20 Arrivée au Canada',
  'Trips missing from my I-94\n2023-01-05 Departure from Canada\n2023-01-20 Arrival in Canada',
])('the personal log %j is not read as an I-94 history', (text) => {
  expect(parseTravelHistory(text)).toMatchObject({ rows: [], problems: [{ code: 'crossingLog' }] });
});

describe('input that is refused', () => {
  test.each([
    ['tooLarge', () => 'x'.repeat(MAX_BYTE_COUNT + 1)],
    ['tooManyRows', () => '2024-01-01,2024-01-01\n'.repeat(MAX_ROW_COUNT + 2)],
    ['lineTooLong', () => '2024-01-01,'.repeat(450_000)],
    ['lineTooLong', () => `${'2024-01-01,'.repeat(4500)}\n`.repeat(100)],
    ['notText', () => 'PK\u0003\u0004\u0014\u0000'],
    ['notText', () => '%PDF-1.7'],
    ['noDates', () => ''],
    ['noDates', () => 'Left,Returned\n45349,45353'],
  ])('gives %s', (code, createText) => {
    expect(parseTravelHistory(createText())).toMatchObject({ trips: [], problems: [{ code }] });
  });

  test('bytes that are not UTF-8 do not decode', () => {
    expect(decodeText(Buffer.from('Départ', 'latin1'))).toBeNull();
  });
});

test('arbitrary text gives rows or a problem, and never throws', () => {
  const token = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom('\n', '\r', '\t', ',', ';', ' ', '"', 'Arrival', 'Departure', 'Return', '7'),
    fc.constantFrom('2024-02-30', '2024-03-02', '03/04/24', '13/01/2024', '1 mai 0000', '25:61'),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 60, size: 'max' }), (tokens) => {
      const { rows, problems } = parseTravelHistory(tokens.join(''));
      expect(rows.length + problems.length).toBeGreaterThan(0);
    }),
    { seed: 7, numRuns: 3000 },
  );
});
