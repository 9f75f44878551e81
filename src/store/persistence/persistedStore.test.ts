import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createCrossing, createTrip } from '../../../tests/support/factories';
import { closePhones, openPhone, restartPhone } from '../../../tests/support/phone';
import { selectCrossings, selectTrips } from '../records/selectors';
import { retryWrite, selectHasWriteError } from '.';

const savedTrip = createTrip();
const newTrip = createTrip();
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await openPhone();
  await phone.saveTrips(savedTrip);
});
afterEach(closePhones);

function findKey(storage, text) {
  return [...storage.values.keys()].find((key) => key.includes(text));
}

describe('opening rejects and writes nothing', () => {
  test.each([
    ['the read fails', (storage) => (storage.shouldFailReads = true)],
    [
      'the manifest is not JSON',
      (storage) => storage.values.set(findKey(storage, 'manifest'), '{'),
    ],
    ['the manifest is empty', (storage) => storage.values.set(findKey(storage, 'manifest'), '')],
    [
      'the manifest has no lists',
      (storage) => storage.values.set(findKey(storage, 'manifest'), '{}'),
    ],
    ['a shard is missing', (storage) => storage.values.delete(findKey(storage, 'trips'))],
    ['a shard is truncated', (storage) => storage.values.set(findKey(storage, 'trips'), '[{"id')],
    ['a shard lacks a record', (storage) => storage.values.set(findKey(storage, 'trips'), '[]')],
  ])('when %s', async (_description, damageStorage) => {
    const storage = createMemoryStorage(phone.storage.values);
    damageStorage(storage);
    storage.onKeyWritten = jest.fn();

    await expect(openPhone({ storage })).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.onKeyWritten).not.toHaveBeenCalled();
  });
});

test('opening again after a failed read restores the records', async () => {
  phone.storage.shouldFailReads = true;
  await expect(openPhone(phone.services)).rejects.toThrow('Storage read failed');

  phone.storage.shouldFailReads = false;
  const reopened = await openPhone(phone.services);

  expect(reopened.select(selectTrips)).toMatchObject([savedTrip]);
});

test('a read that takes a minute restores the records', async () => {
  const storage = createMemoryStorage(phone.storage.values);
  const { multiGet } = storage;
  storage.multiGet = (keys) =>
    new Promise((resolve) => setTimeout(() => resolve(multiGet(keys)), 60_000));

  const opening = openPhone({ storage });
  await jest.advanceTimersByTimeAsync(61_000);

  expect((await opening).select(selectTrips)).toMatchObject([savedTrip]);
});

test('opening an unchanged account writes nothing', async () => {
  const restarted = await restartPhone(phone);
  restarted.storage.onKeyWritten = jest.fn();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(restarted.storage.onKeyWritten).not.toHaveBeenCalled();
});

describe('after a failed write', () => {
  let isSaved;

  beforeEach(async () => {
    phone.storage.shouldFailWrites = true;
    isSaved = await phone.saveTrips(newTrip);
    phone.storage.shouldFailWrites = false;
  });

  test('the failure is reported', () => {
    expect(isSaved).toBe(false);
    expect(phone.select(selectHasWriteError)).toBe(true);
  });

  test('the records saved earlier are still stored', async () => {
    expect((await restartPhone(phone)).select(selectTrips)).toMatchObject([savedTrip]);
  });

  test('retryWrite stores the change and clears the error', async () => {
    expect(await phone.dispatch(retryWrite())).toBe(true);

    expect(phone.select(selectHasWriteError)).toBe(false);
    expect((await restartPhone(phone)).select(selectTrips)).toMatchObject([savedTrip, newTrip]);
  });

  test('the next save includes the change', async () => {
    await phone.save({ upsert: { crossings: [createCrossing()] } });

    expect((await restartPhone(phone)).select(selectTrips)).toMatchObject([savedTrip, newTrip]);
  });
});

/** Returns the stored data as it is after each single key of `changes` is written. */
async function captureInterruptions(changes) {
  const copies = [];
  phone.storage.onKeyWritten = () => copies.push(createMemoryStorage(phone.storage.values));
  await phone.save(changes);
  return copies;
}

test('a write interrupted at any key stores a trip and its crossing together or not at all', async () => {
  const upsert = { trips: [newTrip], crossings: [createCrossing({ tripId: newTrip.id })] };
  const outcomes = new Set();

  for (const storage of await captureInterruptions({ upsert })) {
    const { select } = await openPhone({ storage });
    outcomes.add(
      `${select(selectTrips).length} trips, ${select(selectCrossings).length} crossings`,
    );
  }

  expect([...outcomes]).toEqual(['1 trips, 0 crossings', '2 trips, 1 crossings']);
});

test('the shards of an interrupted write are removed by the next write', async () => {
  const [storage] = await captureInterruptions({ upsert: { crossings: [createCrossing()] } });
  expect(findKey(storage, 'crossings')).toBeDefined();

  await (await openPhone({ storage })).saveTrips(newTrip);

  expect(findKey(storage, 'crossings')).toBeUndefined();
});

test('a manifest write that is applied but rejects stays readable during the next write', async () => {
  const { setItem } = phone.storage;
  jest.spyOn(phone.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    throw new Error('Reply lost');
  });
  await phone.saveTrips(newTrip);

  const [storage] = await captureInterruptions({ upsert: { trips: [createTrip()] } });

  expect((await openPhone({ storage })).select(selectTrips)).toMatchObject([savedTrip, newTrip]);
});

test('a save made during a write resolves only when it is stored itself', async () => {
  const lastTrip = createTrip();
  const lastSave = new Promise((resolve) => {
    phone.storage.onKeyWritten = () => {
      phone.storage.onKeyWritten = undefined;
      resolve(phone.saveTrips(lastTrip));
    };
  });
  void phone.saveTrips(newTrip);

  await lastSave;

  const restarted = await restartPhone(phone);
  expect(restarted.select(selectTrips)).toMatchObject([savedTrip, newTrip, lastTrip]);
});
