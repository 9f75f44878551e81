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
    expect(getDates('2024-06-08 Departure\n2024-06-08 Arrival\n'.repeat(2))).toHaveLength(2);
  });

  test.each(['11 2024-02-01 Arival TOR', '11 2024-02 Arrival TOR'])(
    'reports the damaged row "%s"',
    (line) => {
      expect(getCodes(text + line)).toEqual(['unreadableRow']);
    },
  );

  test('copied column by column is refused', () => {
    expect(getCodes('2024-03-02\n2024-02-27\nDeparture\nArrival')).toEqual(['scrambledI94']);
  });
});

describe('input that is refused', () => {
  test.each([
    ['tooLarge', () => 'x'.repeat(MAX_BYTE_COUNT + 1)],
    ['tooManyRows', () => '2024-01-01,2024-01-01\n'.repeat(MAX_ROW_COUNT + 2)],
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
