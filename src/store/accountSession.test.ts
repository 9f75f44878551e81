import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTrip } from '../../tests/support/factories';
import {
  closePhones,
  openPhone,
  openSyncingPhone,
  restartPhone,
  USER_ID,
} from '../../tests/support/phone';
import { savePreferences, selectPreferences } from './preferencesSlice';
import { selectTrips } from './records/selectors';
import { selectIsOnline } from './sync';
import { refreshToday, selectToday } from './todaySlice';

const trip = createTrip();

beforeEach(() => jest.useFakeTimers());
afterEach(closePhones);

function delayManifestWrites(storage, delayMs) {
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await setItem(key, value);
  };
  return () => (storage.setItem = setItem);
}

test('today starts at the date of the clock and follows refreshToday', async () => {
  const clock = createFakeClock();
  clock.setNow('2024-03-01T12:00:00');
  const phone = await openPhone({ clock });
  expect(phone.select(selectToday)).toBe('2024-03-01');

  clock.setNow('2024-03-02T00:00:01');
  phone.dispatch(refreshToday());

  expect(phone.select(selectToday)).toBe('2024-03-02');
});

test('the network status is followed while sync is stopped', async () => {
  const phone = await openPhone();

  phone.network.setOnline(false);

  expect(phone.select(selectIsOnline)).toBe(false);
});

test('preferences survive a restart', async () => {
  const phone = await openPhone();
  await phone.dispatch(savePreferences({ reminderDays: 3 }));
  await phone.dispatch(savePreferences({ lastImportTripIds: ['a'] }));

  const restarted = await restartPhone(phone);

  expect(restarted.select(selectPreferences)).toEqual({
    reminderDays: 3,
    lastImportTripIds: ['a'],
  });
});

test("a second account neither sees nor uploads the first one's records", async () => {
  const first = await openPhone();
  await first.saveTrips(trip);
  await first.session.close();

  const second = await openSyncingPhone({ ...first.services, userId: 'user-2' });
  await jest.advanceTimersByTimeAsync(0);

  expect(second.select(selectTrips)).toEqual([]);
  expect(second.remoteDatabase.server.getRecords('user-2', 'trips')).toEqual([]);
});

test("unsynced records are pushed at the account's next sign-in", async () => {
  const phone = await openPhone();
  await phone.saveTrips(trip);
  await phone.session.close();

  await openSyncingPhone(phone.services);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.remoteDatabase.server.getRecords(USER_ID, 'trips')).toMatchObject([trip]);
});

test('a quick sign-in waits for the last write of the previous session', async () => {
  const phone = await openPhone();
  const restoreWrites = delayManifestWrites(phone.storage, 1000);
  void phone.saveTrips(trip);
  void phone.session.close();

  const reopening = openPhone(phone.services);
  await jest.advanceTimersByTimeAsync(1000);
  restoreWrites();

  expect((await reopening).select(selectTrips)).toMatchObject([trip]);
});

test('a closed session refuses a save', async () => {
  const phone = await openPhone();
  await phone.session.close();
  const storedValues = new Map(phone.storage.values);

  expect(await phone.saveTrips(trip)).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.storage.values).toEqual(storedValues);
});

test('a closed session does not start sync', async () => {
  const phone = await openPhone();
  await phone.saveTrips(trip);
  await phone.session.close();

  phone.session.startSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.remoteDatabase.server.getRecords(USER_ID, 'trips')).toEqual([]);
});

test("erase keeps another account's keys", async () => {
  const other = await openPhone({ userId: `${USER_ID}0` });
  await other.saveTrips(trip);
  const otherValues = new Map(other.storage.values);
  const phone = await openPhone(other.services);
  await phone.saveTrips(trip);

  await phone.session.erase();

  expect(phone.storage.values).toEqual(otherValues);
});

test('erase leaves no key when a write is in progress', async () => {
  const phone = await openSyncingPhone();
  delayManifestWrites(phone.storage, 1000);
  void phone.saveTrips(trip);

  const erasing = phone.session.erase();
  await jest.advanceTimersByTimeAsync(5000);
  await erasing;

  expect(phone.storage.values.size).toBe(0);
});

test('a failed erase can be repeated', async () => {
  const phone = await openPhone();
  await phone.saveTrips(trip);
  phone.storage.shouldFailWrites = true;
  await expect(phone.session.erase()).rejects.toThrow('Storage write failed');

  phone.storage.shouldFailWrites = false;
  await phone.session.erase();

  expect(phone.storage.values.size).toBe(0);
});
