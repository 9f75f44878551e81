import { addDays, getLocalDate } from '@/domain/dates';
import { getEligibilityWindow } from '@/domain/presence';
import { createReportData } from '@/domain/reports/reportData';
import { createReportHtml } from '@/domain/reports/reportHtml';
import { createI18n } from '@/i18n/createI18n';

import { createDriverHistory } from '../../dev/seed/driverHistory';
import { createProfile, createTrip } from '../support/factories';
import { PLATFORM_SCALES, printPdf } from '../support/pdf/printPdf';

const TODAY = '2024-03-01';
const LARGE_REPORT_TIMEOUT_MS = 180_000;
const { t, language } = createI18n();

function createSource(input, range = getEligibilityWindow(TODAY), ownerName = 'Alex') {
  const defaults = { today: TODAY, profile: createProfile(), trips: [], crossings: [] };
  const report = createReportData({ ...defaults, ...input }, range);
  return createReportHtml(report, { t, language, ownerName });
}

test(
  'a report of 1,800 trips contains every trip and crossing',
  () => {
    const history = createDriverHistory({ tripCount: 1800, today: TODAY, seed: 1 });
    const source = createSource(history);

    const pdf = printPdf(source);

    const expectedRows = history.trips.flatMap(({ departureAt, returnAt }, index) => [
      ` ${index + 1} ${getLocalDate(departureAt)} ${getLocalDate(returnAt)} United States`,
      ` ${index + 1} ${getLocalDate(departureAt)} ${departureAt.slice(11, 16)}`,
      ` ${index + 1} ${getLocalDate(returnAt)} ${returnAt.slice(11, 16)}`,
    ]);
    expect(expectedRows.filter((row) => !pdf.text.includes(row))).toEqual([]);
    expect(pdf.pages).toHaveLength(source.pageCount);
  },
  LARGE_REPORT_TIMEOUT_MS,
);

describe.each(PLATFORM_SCALES)('at the scale of %s', (_platform, scale) => {
  test('the longest texts fit the planned pages, each under a table header', () => {
    const notes = ['W'.repeat(200), 'MOVED HOUSEHOLD GOODS '.repeat(9), '', 'Short note'];
    const trips = Array.from({ length: 80 }, (_, index) =>
      createTrip({
        departureAt: `${addDays('2021-04-01', index * 10)}T09:00:00-04:00`,
        returnAt: `${addDays('2021-04-05', index * 10)}T12:00:00-04:00`,
        destination: index % 3 === 0 ? 'GS' : 'US',
        reason: 'SELF_EMPLOYED_BUSINESS',
        note: notes[index % notes.length],
      }),
    );
    const excludedPeriods = Array(10).fill({ startDate: '2020-01-01', endDate: '2020-01-31' });
    const profile = createProfile({ temporaryStartDate: '2019-06-01', excludedPeriods });
    const source = createSource({ profile, trips });

    const { pages } = printPdf(source, scale);

    expect(pages).toHaveLength(source.pageCount);
    const pagesWithRows = pages.filter(({ text }) => /United States|Entered by hand/.test(text));
    expect(pagesWithRows.length).toBeGreaterThan(5);
    for (const { text } of pagesWithRows) {
      expect(text).toMatch(/No\. Left Canada Returned|Trip Date Local time/);
    }
  });
});

test('markup in a note or a name prints as typed', () => {
  const trips = [createTrip({ note: '<b>Fuel</b> &amp; tolls & "more"' })];

  const { text } = printPdf(createSource({ trips }, undefined, '<i>Alex</i> & Co'));

  expect(text).toContain('<b>Fuel</b> &amp; tolls & "more"');
  expect(text).toContain('<i>Alex</i> & Co');
});

test('a custom range shows the days inside it, and says that its total is not the five-year one', () => {
  const range = { startDate: '2023-05-04', endDate: '2023-05-31' };

  const { text } = printPdf(createSource({ trips: [createTrip()] }, range));

  expect(text).toContain(
    'Days counted from 2023-05-04 to 2023-05-31 only 27 days This is not your five-year eligibility total.',
  );
  expect(text).toContain(
    '2023-05-01 2023-05-05 United States Not set 1 Partly outside this report’s dates. The whole trip has 3 days absent.',
  );
});

test('the sum shows each term, with half days before the PR start date', () => {
  const profile = createProfile({
    temporaryStartDate: '2022-01-01',
    prStartDate: '2023-01-01',
    excludedPeriods: [{ startDate: '2022-02-01', endDate: '2022-02-10' }],
  });

  const { text } = printPdf(createSource({ profile, trips: [createTrip()] }));

  expect(text).toContain('Temporary resident 365 0 10 355 177.5');
  expect(text).toContain('Permanent resident 425 3 0 422 422');
  expect(text).toContain('Total, rounded down 599');
});
