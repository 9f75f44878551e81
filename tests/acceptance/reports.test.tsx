import { openReports, readPdf } from '../support/documentSteps';
import { createCrossing, createProfile, createTrip } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { expectEligibleDays, pressButton } from '../support/steps';

const tappedTrip = createTrip({ method: 'TAP', reason: 'TRANSPORTATION_JOB' });
const sameDayTrip = createTrip({
  departureAt: '2023-07-01T12:00:00-04:00',
  returnAt: '2023-07-01T20:15:00-04:00',
  reason: 'FAMILY',
  note: 'Lunch in Buffalo',
});
const openTrip = createTrip({
  departureAt: '2024-02-20T12:00:00-05:00',
  returnAt: null,
  destination: 'IN',
});
const crossings = [
  createCrossing({ tripId: tappedTrip.id }),
  createCrossing({
    tripId: tappedTrip.id,
    direction: 'ENTER_CANADA',
    occurredAt: tappedTrip.returnAt,
    latitude: null,
    longitude: null,
    accuracyM: null,
    locationSource: 'NONE',
  }),
];

test('check 11: the printed five-year report has every crossing and absence, the total and the disclaimer', async () => {
  const { services } = await renderApp({
    records: { profile: [createProfile()], trips: [openTrip, tappedTrip, sameDayTrip], crossings },
  });
  expectEligibleDays('1,084');

  await openReports();
  await pressButton('Print');

  expect(services.printer.printedUris).toHaveLength(1);
  const { pages, text } = readPdf(services, services.printer.printedUris[0]);
  expect(pages[0]).toMatchObject({ width: 612, height: 792 });
  for (const expectedText of [
    'Estimated eligible days in the five years before 2024-03-01 1,084 days',
    'Permanent resident since 2021-03-01',
    '1 2023-05-01 2023-05-05 United States Transportation job 3',
    '2 2023-07-01 2023-07-01 United States Family 0 Lunch in Buffalo',
    '3 2024-02-20 Ongoing India Not set 9',
    '1 2023-05-01 09:00 (UTC-04:00) Left Canada 42.90694, -78.90556 8',
    '1 2023-05-05 18:00 (UTC-04:00) Returned to Canada No location',
    '2 2023-07-01 Not recorded Left Canada Entered by hand',
    '2 2023-07-01 20:15 Returned to Canada Entered by hand',
    '3 2024-02-20 Not recorded Left Canada Entered by hand',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(text).toMatch(/Estimate only — verify with official sources\.$/);
});
