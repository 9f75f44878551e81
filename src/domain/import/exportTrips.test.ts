import fc from 'fast-check';
import Papa from 'papaparse';

import { en } from '@/i18n/en';
import { fr } from '@/i18n/fr';

import { createTrip } from '../../../tests/support/factories';
import { createTripFromRow, formatTripsCsv, parseTravelHistory } from '.';
import { DESTINATION_CODES } from '../countries';
import { addDays, createDateTime, UNKNOWN_TIME } from '../dates';
import { TRIP_REASONS } from '../records/trip';

const CATALOGS = { en, fr };

function exportTrips(trips, language = 'en') {
  return formatTripsCsv(trips, {
    today: '2026-01-01',
    language,
    getHeader: (column) => CATALOGS[language].exportTrips.columns[column],
    getReasonLabel: (reason) => CATALOGS[language].trips.reasons[reason],
  });
}

function importTrips(csv) {
  const defaults = { destination: 'US', reason: null };
  return parseTravelHistory(csv).rows.map((row) => createTripFromRow(row, 'trip', defaults));
}

const noteArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 3 }),
      fc.constantFrom(
        '=',
        '+',
        '-',
        '@',
        "'",
        '"',
        ',',
        ';',
        '\n',
        '\t',
        ' ',
        ' Arrival ',
        '2024-01-01',
      ),
    ),
  )
  .map((parts) => parts.join('').trim());

const timeArbitrary = fc.constantFrom(
  null,
  '00:00:00-05:00',
  '02:00:00+00:00',
  '12:00:00+05:30',
  '23:59:07-03:30',
);

const tripsArbitrary = fc
  .array(
    fc.record({
      dayCount: fc.nat(20),
      departureTime: timeArbitrary,
      returnTime: timeArbitrary,
      destination: fc.constantFrom(...DESTINATION_CODES),
      reason: fc.constantFrom(null, ...TRIP_REASONS),
      note: noteArbitrary,
    }),
    { minLength: 1 },
  )
  .map((entries) =>
    entries.map(({ dayCount, departureTime, returnTime, ...details }, index) => {
      const createEnd = (dayOffset, time) => {
        const date = addDays('2022-01-01', index * 30 + dayOffset);
        return time ? `${date}T${time}` : createDateTime(date, UNKNOWN_TIME);
      };
      const ends = {
        departureAt: createEnd(0, departureTime),
        returnAt: createEnd(dayCount, returnTime),
      };
      return createTrip({ id: 'trip', ...ends, ...details });
    }),
  );

describe.each(Object.keys(CATALOGS))('an export in %s', (language) => {
  test('imports back unchanged', () => {
    fc.assert(
      fc.property(tripsArbitrary, (trips) => {
        expect(importTrips(exportTrips(trips, language))).toEqual(trips);
      }),
      { seed: 7, numRuns: 400 },
    );
  });

  test('keeps every destination', () => {
    const trips = DESTINATION_CODES.map((destination) => createTrip({ destination }));
    const { rows } = parseTravelHistory(exportTrips(trips, language));
    expect(rows.map(({ destination }) => destination)).toEqual(DESTINATION_CODES);
  });
});

test('lists the columns that the application asks for', () => {
  const [row] = Papa.parse(exportTrips([createTrip({ reason: 'FAMILY' })]), { header: true }).data;
  expect(row).toMatchObject({
    'Departure date': '2023-05-01',
    'Return date': '2023-05-05',
    'Destination country': 'United States',
    Reason: 'Family',
    'Days absent': '3',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('the note %j stays text', (note) => {
  const [row] = Papa.parse(exportTrips([createTrip({ note })]), { header: true }).data;
  expect(row.Note).toBe(`'${note}`);
});

test.each(['Arrival', 'back on 2023-05-09'])(
  'an open trip with the note "%s" comes back without a return',
  (note) => {
    const { problems } = parseTravelHistory(exportTrips([createTrip({ returnAt: null, note })]));
    expect(problems).toMatchObject([{ code: 'missingReturn', row: { note } }]);
  },
);

test('a return on an earlier local date imports back if its instant is later', () => {
  const trip = createTrip({
    departureAt: '2023-05-02T00:10:00-04:00',
    returnAt: '2023-05-01T23:50:00-05:00',
  });
  expect(parseTravelHistory(exportTrips([trip])).problems).toEqual([]);
});
