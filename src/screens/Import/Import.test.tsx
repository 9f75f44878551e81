import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../../../tests/support/factories';
import {
  getSyncedTrips,
  openImport,
  pasteText,
  TWO_TRIPS,
} from '../../../tests/support/importSteps';
import { renderApp } from '../../../tests/support/renderApp';
import {
  chooseOption,
  expectEligibleDays,
  fillField,
  openTab,
  pressButton,
} from '../../../tests/support/steps';

test('the review shows the effect on the total and saves nothing', async () => {
  const app = await pasteText(TWO_TRIPS);
  expect(screen.getByText('13 days fewer')).toBeOnTheScreen();
  expect(await getSyncedTrips(app)).toEqual([]);
});

test('an offline import survives a restart and then syncs', async () => {
  const app = await pasteText(TWO_TRIPS, {
    beforeStart: ({ network }) => network.setOnline(false),
  });
  await pressButton('Import 2 trips');

  await app.restart();
  expectEligibleDays('1,083');
  act(() => app.services.network.setOnline(true));
  expect(await getSyncedTrips(app)).toHaveLength(2);
});

test('importing the same text twice adds nothing', async () => {
  await pasteText(TWO_TRIPS);
  await pressButton('Import 2 trips');
  await pressButton('Done');
  await pressButton('Import trips');
  await pressButton(/Paste what you copied/);
  expect(screen.getByRole('button', { name: 'No new trips to import' })).toBeDisabled();
});

test('Undo after a restart removes only the imported trips', async () => {
  const trip = createTrip();
  const app = await pasteText(TWO_TRIPS, {
    records: { profile: [createProfile()], trips: [trip] },
  });
  await pressButton('Import 1 trip');

  await app.restart();
  await openTab('Trips');
  await pressButton('Import trips');
  await pressButton('Undo import');
  await pressButton('Undo import');
  expect(await getSyncedTrips(app)).toMatchObject([{ id: trip.id }]);
});

test('Undo keeps an imported open trip whose return was tapped', async () => {
  const app = await pasteText(`${TWO_TRIPS}\n2024-02-20,`);
  await pressButton(/This departure has no return/);
  fireEvent(screen.getByLabelText('I’m still on this trip'), 'valueChange', true);
  await pressButton('Keep trip');
  await pressButton('Import 3 trips');
  await app.restart();
  await pressButton(/Canada Return/);

  await openTab('Trips');
  await pressButton('Import trips');
  await pressButton('Undo import');
  expect(screen.getByText(/2 trips will be deleted.* 1 trip stays/)).toBeOnTheScreen();
  await pressButton('Undo import');
  expect(await getSyncedTrips(app)).toMatchObject([{ departureAt: '2024-02-20T12:00:00-05:00' }]);
  expect(await app.getServerRecords('crossings')).toHaveLength(1);
});

test('a refusal names the column that causes it', async () => {
  await pasteText('Departure,Arrival,Retrun\n2023-01-05,2023-01-06,2023-03-02');
  expect(screen.getByText(/In row 2, the date under “Retrun”/)).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  const { services } = await pasteText(TWO_TRIPS);
  services.storage.shouldFailWrites = true;
  await pressButton('Import 2 trips');
  expect(screen.getByText(/The imported trips could be lost/)).toBeOnTheScreen();
});

test('ambiguous dates are read in the order that the user chooses', async () => {
  await pasteText('03/04/2023,05/04/2023');
  await pressButton(/Month first/);
  expect(screen.getByText('60 days fewer')).toBeOnTheScreen();
});

test('typed text is kept after an error', async () => {
  await openImport();
  await fillField('Or enter one trip on each line', 'last May');
  await pressButton('Review trips');
  expect(screen.getByText(/No trip dates were found/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('last May')).toBeOnTheScreen();
});

test('a filter reaches a duplicate below thousands of new trips', async () => {
  const text = '2023-04-03,2023-04-03\n'.repeat(3000) + '2023-05-01,2023-05-05';
  await pasteText(text, { records: { profile: [createProfile()], trips: [createTrip()] } });
  expect(screen.queryByText('Row 3,001')).not.toBeOnTheScreen();
  await chooseOption('Duplicates (1)');
  expect(screen.getByText('Row 3,001')).toBeOnTheScreen();
});

test('an empty clipboard says what to do', async () => {
  await pasteText('');
  expect(screen.getByText(/There is no copied text/)).toBeOnTheScreen();
});

test.each([
  [/save it as “CSV UTF-8”/, { content: Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xff) }],
  [/larger than 5 MB/, { content: new Uint8Array(6_000_000) }],
  [/Couldn’t read it/, { shouldFail: true }],
])('a file that can’t be used gives the message %s', async (message, pickerState) => {
  const { services } = await openImport();
  Object.assign(services.textFilePicker, pickerState);
  await pressButton(/Choose a file/);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an exported file is recognised as the stored trips', async () => {
  const { services } = await renderApp({
    records: { profile: [createProfile()], trips: [createTrip()] },
  });
  await openTab('More');
  await pressButton('Export trips as CSV');
  services.textFilePicker.content = services.shareSheet.sharedCsvFiles[0].text;
  await pressButton('Import trips');
  await pressButton(/Choose a file/);
  expect(screen.getByText('1 row, not added')).toBeOnTheScreen();
});
