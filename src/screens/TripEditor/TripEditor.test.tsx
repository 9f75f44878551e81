import { screen } from '@testing-library/react-native';

import { createCrossing, createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp, TEST_USER } from '../../../tests/support/renderApp';
import {
  chooseOption,
  enterTrip,
  fillField,
  openTab,
  pressButton,
} from '../../../tests/support/steps';

const TAPPED_TRIP = createTrip({
  method: 'TAP',
  departureAt: '2023-05-01T21:10:45-07:00',
  returnAt: '2023-05-05T06:30:15-07:00',
});
const CROSSINGS = [
  createCrossing({ tripId: TAPPED_TRIP.id, occurredAt: TAPPED_TRIP.departureAt }),
  createCrossing({
    tripId: TAPPED_TRIP.id,
    occurredAt: TAPPED_TRIP.returnAt,
    direction: 'ENTER_CANADA',
  }),
];

async function openTappedTrip() {
  const app = await renderApp({
    records: { profile: [createProfile()], trips: [TAPPED_TRIP], crossings: CROSSINGS },
  });
  await pressButton(/^Last trip/);
  return app;
}

async function saveAndSync() {
  await pressButton('Save');
  await advanceTime(1000);
}

describe('a new trip', () => {
  test('takes its destination from the country search', async () => {
    const { getServerRecords } = await renderApp();
    await enterTrip('2023-05-01', '2023-05-05');
    await pressButton('Destination');
    await fillField('Search countries', 'mexi');
    await pressButton('Mexico');
    await saveAndSync();
    expect(getServerRecords('trips')).toMatchObject([{ destination: 'MX' }]);
  });

  test('passes its reason on to the next one', async () => {
    const { getServerRecords } = await renderApp();
    await enterTrip('2023-05-01', '2023-05-05');
    await pressButton('Reason');
    await chooseOption('Family');
    await pressButton('Save, add another');
    await fillField('Departure date', '2023-06-01');
    await fillField('Return date', '2023-06-02');
    await saveAndSync();
    expect(getServerRecords('trips')).toMatchObject([{ reason: 'FAMILY' }, { reason: 'FAMILY' }]);
  });

  test('shows the cause of an error beside its field', async () => {
    await renderApp();
    await enterTrip('2020-05-01', '2023-05-05');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'This is before you became a permanent resident on Mar 1, 2021.',
    );
  });

  test('is saved once when a failed write is repeated', async () => {
    const { services, getServerRecords } = await renderApp();
    await enterTrip('2023-05-01', '2023-05-05');
    services.storage.shouldFailWrites = true;
    await pressButton('Save');
    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();

    services.storage.shouldFailWrites = false;
    await saveAndSync();
    expect(getServerRecords('trips')).toHaveLength(1);
  });

  test('is not discarded without a question', async () => {
    await renderApp();
    await enterTrip('2023-05-01', '2023-05-05');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Return date')).toHaveDisplayValue('2023-05-05');
  });

  test('is discarded after confirmation', async () => {
    await renderApp();
    await enterTrip('2023-05-01', '2023-05-05');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText(/^No trips yet/)).toBeOnTheScreen();
  });
});

describe('a tapped trip', () => {
  test('keeps its seconds and offsets when only the note changes', async () => {
    const { getServerRecords } = await openTappedTrip();
    await fillField('Note (optional)', 'Seattle');
    await saveAndSync();
    expect(getServerRecords('trips')).toMatchObject([{ ...TAPPED_TRIP, note: 'Seattle' }]);
  });

  test('moves its crossing when a date is corrected', async () => {
    const { getServerRecords } = await openTappedTrip();
    await fillField('Return date', '2023-05-04');
    await saveAndSync();
    expect(getServerRecords('crossings')).toMatchObject([
      CROSSINGS[0],
      { ...CROSSINGS[1], occurredAt: '2023-05-04T06:30:00-07:00' },
    ]);
  });

  test('loses its return crossing when the return is cleared', async () => {
    const { getServerRecords } = await openTappedTrip();
    await fillField('Return date', '');
    await fillField('Return time', '');
    await saveAndSync();
    expect(getServerRecords('crossings')).toMatchObject([CROSSINGS[0]]);
  });

  test('is deleted together with its crossings', async () => {
    const { getServerRecords } = await openTappedTrip();
    await pressButton('Delete trip');
    await pressButton('Delete');
    await advanceTime(1000);
    expect([...getServerRecords('trips'), ...getServerRecords('crossings')]).toEqual([]);
  });

  test('keeps a return that another phone changed while the editor was open', async () => {
    const { services, getServerRecords } = await openTappedTrip();
    const returnAt = '2023-05-09T10:00:00-07:00';
    const record = { ...TAPPED_TRIP, returnAt, updatedAt: Date.now() * 2, deleted: false };
    services.remoteDatabase.server.commit(TEST_USER.id, [{ collectionName: 'trips', record }]);
    await fillField('Note (optional)', 'Seattle');
    await saveAndSync();
    expect(getServerRecords('trips')).toMatchObject([{ returnAt, note: 'Seattle' }]);
  });
});

describe('a crossing’s detail', () => {
  test('shows the time where it happened and the coordinates', async () => {
    await renderApp({
      records: { profile: [createProfile()], trips: [TAPPED_TRIP], crossings: CROSSINGS },
    });
    await openTab('Trips');
    await pressButton('Left May 1, 9:10 p.m.');
    expect(screen.getByText('UTC-07:00')).toBeOnTheScreen();
    expect(screen.getByText('42.90694, -78.90556')).toBeOnTheScreen();
  });

  test('says when the time was corrected', async () => {
    await openTappedTrip();
    await fillField('Departure time', '1800');
    await pressButton('Save');
    await openTab('Trips');
    await pressButton('Left May 1, 6:00 p.m.');
    expect(screen.getByText(/The tap itself was at 9:10 p.m. on May 1, 2023/)).toBeOnTheScreen();
  });
});
