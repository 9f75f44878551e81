import { screen } from '@testing-library/react-native';

import { openReports } from '../../../tests/support/documentSteps';
import { createProfile, createTrip } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { expectEligibleDays, fillField, pressButton } from '../../../tests/support/steps';

async function renderReports(trips = [createTrip()]) {
  const app = await renderApp({ records: { profile: [createProfile()], trips } });
  await openReports();
  return app;
}

async function enterRange(startDate, endDate) {
  await fillField('From', startDate);
  await fillField('To', endDate);
}

test('starts with the last five years, whose total is the one on Home', async () => {
  await renderApp({ records: { profile: [createProfile()], trips: [createTrip()] } });
  expectEligibleDays('1,093');

  await openReports();

  expect(screen.getByLabelText('From')).toHaveDisplayValue('2019-03-01');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('2024-02-29');
  expect(screen.getByText('1,093')).toBeOnTheScreen();
});

test('labels the total of a custom range as not the five-year total', async () => {
  await renderReports();

  await enterRange('2023-05-01', '2023-05-31');

  expect(screen.getByText('28')).toBeOnTheScreen();
  expect(screen.getByText(/not your five-year total/)).toBeOnTheScreen();
  expect(screen.queryByText('Eligible days')).toBeNull();
});

test.each([
  ['2023-05-02', '2023-05-01', 'The end date is before the start date.'],
  ['2023-05-02', '2024-03-02', 'This date is in the future.'],
  ['2023-02-30', '2023-05-01', /Enter a real date/],
])('refuses the range %s to %s', async (startDate, endDate, message) => {
  await renderReports();

  await enterRange(startDate, endDate);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('offers to include a crossing of today, which keeps the five-year total', async () => {
  await renderReports([createTrip({ departureAt: '2024-03-01T08:00:00-05:00', returnAt: null })]);

  await pressButton('Include today');

  expect(screen.getByText('on 1 trip')).toBeOnTheScreen();
  expect(screen.getByText('Eligible days')).toBeOnTheScreen();
});

test('shares the PDF under a name with its dates', async () => {
  const { services } = await renderReports();

  await pressButton('Share');

  expect(services.shareSheet.sharedPdfs).toMatchObject([
    { fileName: 'Travel report, Mar 1, 2019 – Feb 29, 2024.pdf' },
  ]);
});

test('saving, printing and sharing one report lists it once, with its document', async () => {
  const { getServerRecords } = await renderReports();

  await pressButton('Save to Documents');
  await pressButton('Print');
  await pressButton('Share');

  const [{ id: documentId }] = getServerRecords('documents');
  expect(getServerRecords('reports')).toMatchObject([
    { eligibleDays: 1093, absenceDays: 3, documentId },
  ]);
});

test('a past report that was saved opens its PDF', async () => {
  await renderReports();
  await pressButton('Save to Documents');

  await pressButton(/Mar 1, 2019 – Feb 29, 2024/);

  expect(screen.getByRole('heading', { name: /^Travel report/ })).toBeOnTheScreen();
});

test('a past report without a PDF fills in its dates', async () => {
  await renderReports();
  await enterRange('2023-05-01', '2023-05-31');
  await pressButton('Print');
  await pressButton('Use the last 5 years');
  expect(screen.getByLabelText('From')).toHaveDisplayValue('2019-03-01');

  await pressButton(/May 1 – 31, 2023/);

  expect(screen.getByLabelText('From')).toHaveDisplayValue('2023-05-01');
});

test('a failed PDF is explained and not listed', async () => {
  const { services, getServerRecords } = await renderReports();
  services.files.isDiskFull = true;

  await pressButton('Print');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(getServerRecords('reports')).toEqual([]);
});
