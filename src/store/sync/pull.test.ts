import { createMemoryRemoteDatabase } from '../../../dev/fakes/memoryRemoteDatabase';
import { createProfile, createTrip } from '../../../tests/support/factories';
import { closePhones, openPhone, restartPhone, USER_ID } from '../../../tests/support/phone';
import { createTombstone, createVersion } from '../../../tests/support/sampleRecords';
import { selectProfile, selectTrips } from '../records/selectors';
import { requestSync } from '.';

const trip = createTrip();
let phone;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const createTripVersions = (count) =>
  Array.from({ length: count }, () => createVersion(createTrip()));

function commitRecords(collectionName, records) {
  const writes = records.map((record) => ({ collectionName, record }));
  phone.remoteDatabase.server.commit(USER_ID, writes);
}

async function startSync({ session } = phone) {
  session.startSync();
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await openPhone();
});
afterEach(closePhones);

test('a change from another phone appears while sync runs', async () => {
  await startSync();

  commitRecords('trips', [createVersion(trip)]);
  await advanceTime();

  expect(phone.select(selectTrips)).toMatchObject([{ ...trip, syncState: 'SYNCED' }]);
});

test('records that share a server timestamp are pulled across pages', async () => {
  commitRecords('trips', createTripVersions(450));

  await startSync();

  expect(phone.select(selectTrips)).toHaveLength(450);
});

test('a start with nothing changed reads no record', async () => {
  commitRecords('trips', createTripVersions(450));
  await startSync();
  await advanceTime(100);
  const restarted = await restartPhone(phone);
  const readPage = jest.spyOn(phone.remoteDatabase.server, 'readPage');

  await startSync(restarted);

  expect(readPage.mock.results.map(({ value }) => value.length)).toEqual(Array(8).fill(0));
});

describe('an invalid remote record', () => {
  test.each([
    ['an impossible date', { departureAt: '2023-02-30T09:00:00-05:00' }],
    ['a missing field', { note: undefined }],
    ['a number as text', { note: 5 }],
    ['no updatedAt', { updatedAt: undefined }],
    ['no deleted flag', { deleted: undefined }],
  ])('with %s is skipped', async (_description, overrides) => {
    commitRecords('trips', [{ ...createVersion(createTrip()), ...overrides }, createVersion(trip)]);

    await startSync();

    expect(phone.select(selectTrips)).toMatchObject([trip]);
    expect(phone.getFirstPullStatus()).toBe('DONE');
  });

  test('is reported without its content', async () => {
    commitRecords('trips', [createVersion({ ...trip, destination: 'Buffalo' })]);

    await startSync();

    expect(phone.crashReporter.reportedErrors).toEqual([
      new Error('Skipped 1 invalid remote records in trips'),
    ]);
  });
});

describe('a conflict with an unsynced local record', () => {
  const LOCAL_MS = 5000;
  const remoteTrip = { ...trip, note: 'Remote' };

  beforeEach(() => {
    phone.clock.freeze();
    phone.clock.setNow(new Date(LOCAL_MS));
  });

  test.each([
    ['a later edit wins', createVersion(remoteTrip, LOCAL_MS + 1), { note: 'Remote' }],
    ['an earlier edit loses', createVersion(remoteTrip, LOCAL_MS - 1), { note: 'Local' }],
    ["the server's edit wins a tie", createVersion(remoteTrip, LOCAL_MS), { note: 'Remote' }],
    ['an earlier deletion wins', createTombstone(trip, LOCAL_MS - 1), { deleted: true }],
  ])('%s', async (_description, remoteRecord, expected) => {
    await phone.saveTrips({ ...trip, note: 'Local' });
    commitRecords('trips', [remoteRecord]);

    await startSync();

    expect(phone.getRecords('trips')).toMatchObject([{ ...expected, syncState: 'SYNCED' }]);
    expect(phone.remoteDatabase.server.getRecords(USER_ID, 'trips')).toMatchObject([expected]);
  });

  test('a later edit does not bring a deleted trip back', async () => {
    await phone.save({ remove: { trips: [trip.id] } });
    commitRecords('trips', [createVersion(remoteTrip, LOCAL_MS + 1)]);

    await startSync();

    expect(phone.getRecords('trips')).toMatchObject([{ deleted: true, syncState: 'SYNCED' }]);
  });
});

describe('the first pull', () => {
  test('is LOADING until the last page has arrived', async () => {
    commitRecords('profile', [createVersion(createProfile())]);
    commitRecords('trips', createTripVersions(450));
    const tripCountsWhenDone = new Set();
    phone.session.store.subscribe(() => {
      if (phone.getFirstPullStatus() === 'DONE') {
        tripCountsWhenDone.add(phone.select(selectTrips).length);
      }
    });
    expect(phone.getFirstPullStatus()).toBe('LOADING');

    await startSync();

    expect([...tripCountsWhenDone]).toEqual([450]);
    expect(phone.select(selectProfile)).toBeDefined();
  });

  test('is OFFLINE without a network', async () => {
    phone.network.setOnline(false);

    await startSync();

    expect(phone.getFirstPullStatus()).toBe('OFFLINE');
  });

  test('is FAILED after 15 seconds without a reply', async () => {
    phone.remoteDatabase.setMode('UNRESPONSIVE');
    await startSync();

    await advanceTime(14_999);
    expect(phone.getFirstPullStatus()).toBe('LOADING');
    await advanceTime(1);
    expect(phone.getFirstPullStatus()).toBe('FAILED');
  });

  test.each([
    ['by requestSync', () => phone.dispatch(requestSync())],
    ['after a backoff', () => advanceTime(2000)],
  ])('is retried %s', async (_description, triggerRetry) => {
    phone.remoteDatabase.setMode('FAILING');
    await startSync();
    expect(phone.getFirstPullStatus()).toBe('FAILED');
    phone.remoteDatabase.setMode('CONNECTED');

    await triggerRetry();
    await advanceTime();

    expect(phone.getFirstPullStatus()).toBe('DONE');
  });

  test('stays DONE after an offline restart', async () => {
    await startSync();
    await advanceTime(100);
    phone.network.setOnline(false);

    const restarted = await restartPhone(phone, { remoteDatabase: createMemoryRemoteDatabase() });
    await startSync(restarted);

    expect(restarted.getFirstPullStatus()).toBe('DONE');
  });
});

test('the sync status is FAILED after three failed pulls', async () => {
  await startSync();

  phone.remoteDatabase.setMode('FAILING');
  await advanceTime(2000);
  expect(phone.getSyncStatus().kind).toBe('SYNCED');
  await advanceTime(4000);

  expect(phone.getSyncStatus()).toEqual({ kind: 'FAILED', unsyncedCount: 0 });
});
