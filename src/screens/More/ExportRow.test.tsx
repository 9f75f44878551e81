import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { openTab, pressButton } from '../../../tests/support/steps';

async function exportTrips(trips, { shouldFail = false } = {}) {
  const { services } = await renderApp({ records: { profile: [createProfile()], trips } });
  services.shareSheet.shouldFail = shouldFail;
  await openTab('More');
  await pressButton('Export trips as CSV');
  return services.shareSheet.sharedCsvFiles;
}

test('shares a file named after today', async () => {
  expect(await exportTrips([createTrip()])).toMatchObject([{ fileName: 'trips-2024-03-01.csv' }]);
});

test('shares nothing when there are no trips', async () => {
  expect(await exportTrips([])).toEqual([]);
  expect(screen.getByText('There are no trips to export yet.')).toBeOnTheScreen();
});

test('says when the share sheet fails', async () => {
  await exportTrips([createTrip()], { shouldFail: true });
  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
});
