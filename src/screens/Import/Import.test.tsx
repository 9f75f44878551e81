import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import {
  chooseOption,
  expectEligibleDays,
  fillField,
  openTab,
  pressButton,
} from '../../../tests/support/steps';

const TWO_TRIPS = 'Left,Returned\n2023-05-01,2023-05-05\n2023-06-01,2023-06-12';
const UNPAIRED_I94 =
  '1 2024-02-20 Arrival BLA\n2 2023-05-05 Departure SEA\n3 2023-05-01 Arrival BLA';

async function openImport(options) {
  const app = await renderApp(options);
  await openTab('Trips');
  await pressButton('Import trips');
  return app;
}

async function pasteText(text, options) {
  const app = await openImport(options);
  app.services.clipboard.text = text;
  await pressButton(/Paste what you copied/);
  return app;
}

async function getSyncedTrips({ getServerRecords }) {
  await advanceTime(5000);
  return getServerRecords('trips');
}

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

describe('a departure without a return', () => {
  test('is left out only after a confirmation', async () => {
    const app = await pasteText(UNPAIRED_I94);
    await pressButton('Import 1 trip');
    expect(screen.getByText('Leave out 1 row?')).toBeOnTheScreen();
    await pressButton('Import the rest');
    expect(await getSyncedTrips(app)).toMatchObject([{ returnAt: '2023-05-05T12:00:00-04:00' }]);
  });

  test('can be given its return', async () => {
    await pasteText(UNPAIRED_I94);
    await pressButton(/This departure has no return/);
    await fillField('Return date', '2024-02-23');
    await pressButton('Keep trip');
    expect(screen.getByText('5 days fewer')).toBeOnTheScreen();
  });

  test('becomes an open trip when the user says so', async () => {
    const app = await pasteText(UNPAIRED_I94);
    await pressButton(/This departure has no return/);
    fireEvent(screen.getByLabelText('I’m still on this trip'), 'valueChange', true);
    await pressButton('Keep trip');
    await pressButton('Import 2 trips');
    expect(await getSyncedTrips(app)).toContainEqual(expect.objectContaining({ returnAt: null }));
  });

  test('can be skipped, and going back then asks first', async () => {
    await pasteText(UNPAIRED_I94);
    await pressButton(/This departure has no return/);
    await pressButton('Skip row');
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('an unknown destination and reason are replaced on request and kept in the note', async () => {
  const app = await pasteText('Left,Returned,Where,Reason\n2023-05-01,2023-05-05,Detroit,Dentist');
  await pressButton('Use “United States” instead');
  await pressButton('Use “Other” instead');
  await pressButton('Import 1 trip');
  expect(await getSyncedTrips(app)).toMatchObject([
    { destination: 'US', reason: 'OTHER', note: 'Detroit · Dentist' },
  ]);
});

test('one choice gives a reason to the rows without one', async () => {
  const app = await pasteText(TWO_TRIPS);
  await pressButton(/Reason/);
  await chooseOption('Transportation job');
  await pressButton('Import 2 trips');
  expect((await getSyncedTrips(app)).map(({ reason }) => reason)).toEqual([
    'TRANSPORTATION_JOB',
    'TRANSPORTATION_JOB',
  ]);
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
