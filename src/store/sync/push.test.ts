import { createTrip } from '../../../tests/support/factories';
import { closePhones, openSyncingPhone, restartPhone, USER_ID } from '../../../tests/support/phone';
import { createSampleRecords, createVersion } from '../../../tests/support/sampleRecords';
import { requestSync } from '.';
import { getBackoffMs } from './retryPolicy';

const trip = createTrip();
let phone;
let write;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getServerTrips = () => phone.remoteDatabase.server.getRecords(USER_ID, 'trips');
const getSyncStates = () => phone.getRecords('trips').map((record) => record.syncState);
const createTrips = (count, overrides) =>
  Array.from({ length: count }, () => createTrip(overrides));

beforeEach(async () => {
  jest.useFakeTimers();
  // The backoffs are then 1, 2, 4... seconds.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  phone = await openSyncingPhone();
  write = jest.spyOn(phone.remoteDatabase, 'write');
  await advanceTime();
});
afterEach(closePhones);

test('a saved record is pushed and becomes SYNCED', async () => {
  await phone.saveTrips(trip);
  await advanceTime();

  expect(getServerTrips()).toMatchObject([trip]);
  expect(phone.getSyncStatus()).toEqual({ kind: 'SYNCED', unsyncedCount: 0 });
});

test('being offline is not a failure', async () => {
  phone.network.setOnline(false);

  await phone.saveTrips(trip);
  await advanceTime(3_600_000);

  expect(write).not.toHaveBeenCalled();
  expect(getSyncStates()).toEqual(['PENDING']);
  expect(phone.getSyncStatus()).toEqual({ kind: 'OFFLINE', unsyncedCount: 1 });
});

test('reconnecting pushes what was saved offline', async () => {
  phone.network.setOnline(false);
  await phone.saveTrips(trip);

  phone.network.setOnline(true);
  await advanceTime();

  expect(getSyncStates()).toEqual(['SYNCED']);
});

test('a record edited during its push stays PENDING', async () => {
  let finishFirstWrite;
  write.mockReturnValueOnce(new Promise((resolve) => (finishFirstWrite = resolve)));
  write.mockReturnValueOnce(new Promise(() => {}));
  await phone.saveTrips(trip);
  await phone.saveTrips({ ...trip, note: 'Edited' });

  finishFirstWrite('WRITTEN');
  await advanceTime();

  expect(phone.getRecords('trips')).toMatchObject([{ note: 'Edited', syncState: 'PENDING' }]);
});

test('an unanswered push is repeated after the 15-second timeout and a backoff', async () => {
  phone.remoteDatabase.setMode('UNRESPONSIVE');
  await phone.saveTrips(trip);

  await advanceTime(15_999);
  expect(write).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(write).toHaveBeenCalledTimes(2);
});

test('a record becomes FAILED at its third failure', async () => {
  write.mockResolvedValue('FAILED');
  await phone.saveTrips(trip);

  await advanceTime(2999);
  expect(phone.getSyncStatus().kind).toBe('SYNCING');
  await advanceTime(1);
  expect(write).toHaveBeenCalledTimes(3);
  expect(phone.getSyncStatus()).toEqual({ kind: 'FAILED', unsyncedCount: 1 });
});

describe('a FAILED record', () => {
  beforeEach(async () => {
    write.mockResolvedValue('FAILED');
    await phone.saveTrips(trip);
    await advanceTime(3100);
    write.mockRestore();
    expect(getSyncStates()).toEqual(['FAILED']);
  });

  test('keeps retrying', async () => {
    await advanceTime(4000);

    expect(getSyncStates()).toEqual(['SYNCED']);
  });

  test('is pushed at once by requestSync', async () => {
    phone.dispatch(requestSync());
    await advanceTime();

    expect(getSyncStates()).toEqual(['SYNCED']);
  });

  test("makes requestSync end the SDK's backoff too", () => {
    const reconnect = jest.spyOn(phone.remoteDatabase, 'reconnect');

    phone.dispatch(requestSync());

    expect(reconnect).toHaveBeenCalledTimes(1);
  });

  test('is pushed after a restart', async () => {
    (await restartPhone(phone)).session.startSync();
    await advanceTime();

    expect(getServerTrips()).toMatchObject([trip]);
  });
});

test('one refused record does not block its batch', async () => {
  await phone.saveTrips(...createTrips(40), createTrip({ destination: '?' }), ...createTrips(40));
  await advanceTime(3000);

  expect(getServerTrips()).toHaveLength(80);
  expect(phone.getSyncStatus()).toEqual({ kind: 'FAILED', unsyncedCount: 1 });
});

test('many refused records do not block a later one', async () => {
  await phone.saveTrips(...createTrips(25, { destination: '?' }), trip);
  await advanceTime(3000);

  expect(getServerTrips()).toMatchObject([trip]);
});

test('a stale record is replaced by the later version on the server', async () => {
  phone.network.setOnline(false);
  await phone.saveTrips(trip, createTrip());
  const record = createVersion({ ...trip, note: 'Later' }, Date.now() + 1000);
  phone.remoteDatabase.server.commit(USER_ID, [{ collectionName: 'trips', record }]);

  phone.network.setOnline(true);
  await advanceTime();

  expect(phone.getRecords('trips')[0]).toMatchObject(record);
  expect(getSyncStates()).toEqual(['SYNCED', 'SYNCED']);
});

test('a server that refuses everything gets a limited number of requests in a round', async () => {
  phone.remoteDatabase.server.markAccountDeleted(USER_ID);

  await phone.saveTrips(...createTrips(1000));
  await advanceTime();

  expect(write.mock.calls.length).toBeLessThan(30);
  expect(phone.getSyncStatus().unsyncedCount).toBe(1000);
});

test('a batch has at most 200 records', async () => {
  await phone.saveTrips(...createTrips(450));
  await advanceTime();

  expect(write.mock.calls.map(([, batch]) => batch.length)).toEqual([200, 200, 50]);
});

test('large records go in smaller batches', async () => {
  const document = { ...createSampleRecords().documents, thumbnailBase64: 'A'.repeat(40_000) };
  const documents = ['a', 'b', 'c'].map((id) => ({ ...document, id }));

  await phone.save({ upsert: { documents } });
  await advanceTime();

  expect(write.mock.calls.map(([, batch]) => batch.length)).toEqual([2, 1]);
});

test('stopSync ends the retries', async () => {
  phone.remoteDatabase.setMode('UNRESPONSIVE');
  await phone.saveTrips(trip);

  phone.session.stopSync();
  await advanceTime(3_600_000);

  expect(write).toHaveBeenCalledTimes(1);
});

test('the backoff is between 2.5 and 5 minutes after many failures', () => {
  expect(getBackoffMs(5000)).toBe(150_000);
  Math.random.mockReturnValue(1);
  expect(getBackoffMs(5000)).toBe(300_000);
});
