import { MAX_THUMBNAIL_LENGTH } from '@/domain/records/scannedDocument';
import { MAX_NOTE_LENGTH } from '@/domain/records/trip';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createDriverHistory } from '../../../dev/seed/driverHistory';
import { createCrossing, createTrip } from '../../../tests/support/factories';
import { closePhones, openPhone, restartPhone, USER_ID } from '../../../tests/support/phone';
import { createSampleRecords } from '../../../tests/support/sampleRecords';
import { savePreferences, selectPreferences } from '../preferencesSlice';
import { selectCrossings, selectTrips } from '../records/selectors';
// Data as released phones hold it. Never edit it: a new format gets a migration and its own file.
import formatVersion1 from './formatVersion1.fixture.json';

const MANIFEST_KEY = `accounts/${USER_ID}/manifest`;
const ONE_MEGABYTE = 1_000_000;
const samples = createSampleRecords(USER_ID);

afterEach(closePhones);

function loadFixture(editManifest = () => {}) {
  const values = structuredClone(formatVersion1);
  editManifest(values[MANIFEST_KEY]);
  return createMemoryStorage(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

function createCopies(record, count) {
  return Array.from({ length: count }, (_, index) => ({
    ...record,
    id: `${index}`.padEnd(128, 'x'),
  }));
}

function getLargestValueSize({ values }) {
  return Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));
}

async function openDriverPhone() {
  const { trips, crossings } = createDriverHistory({
    tripCount: 4000,
    today: '2026-06-01',
    seed: 1,
  });
  const phone = await openPhone();
  await phone.save({ upsert: { trips, crossings } });
  return phone;
}

describe('format version 1', () => {
  test.each(Object.keys(samples))('restores %s', async (collectionName) => {
    const phone = await openPhone({ storage: loadFixture() });

    expect(phone.getRecords(collectionName)[0]).toMatchObject(samples[collectionName]);
  });

  test('restores an unsynced tombstone', async () => {
    const phone = await openPhone({ storage: loadFixture() });

    expect(phone.getRecords('trips')[1]).toMatchObject({ deleted: true, syncState: 'PENDING' });
  });

  test('restores preferences', async () => {
    const phone = await openPhone({ storage: loadFixture() });

    expect(phone.select(selectPreferences)).toEqual({
      reminderDays: 3,
      lastImportTripIds: ['trip'],
    });
  });

  test('restores the finished first pull', async () => {
    const phone = await openPhone({ storage: loadFixture() });

    expect(phone.getFirstPullStatus()).toBe('DONE');
  });
});

test('a collection that the stored state lacks starts empty', async () => {
  const storage = loadFixture((manifest) => {
    manifest.lists = manifest.lists.filter(({ name }) => name !== 'reports');
  });

  expect((await openPhone({ storage })).getRecords('reports')).toEqual([]);
});

test('a newer format version is rejected without a write', async () => {
  const storage = loadFixture((manifest) => (manifest.header._persist.version = 99));
  storage.onKeyWritten = jest.fn();

  await expect(openPhone({ storage })).rejects.toThrow('Stored format version is 99');
  expect(storage.onKeyWritten).not.toHaveBeenCalled();
});

test('4,000 trips reload with their crossings', async () => {
  const phone = await openDriverPhone();

  const restarted = await restartPhone(phone);

  expect(restarted.select(selectTrips)).toHaveLength(4000);
  expect(restarted.select(selectTrips)).toEqual(phone.select(selectTrips));
  expect(restarted.select(selectCrossings)).toEqual(phone.select(selectCrossings));
});

test('a tap on a long restored history writes one shard for each of its records', async () => {
  const phone = await restartPhone(await openDriverPhone());
  const multiSet = jest.spyOn(phone.storage, 'multiSet');

  await phone.save({ upsert: { trips: [createTrip()], crossings: [createCrossing()] } });

  expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(2);
});

describe('no stored value exceeds 1 MB', () => {
  test('with the longest notes', async () => {
    const phone = await openPhone();
    // JSON needs six bytes for a control character.
    const trip = createTrip({ note: '\u0001'.repeat(MAX_NOTE_LENGTH) });

    await phone.saveTrips(...createCopies(trip, 2000));

    expect(getLargestValueSize(phone.storage)).toBeLessThan(ONE_MEGABYTE);
  });

  test('with the largest thumbnails', async () => {
    const phone = await openPhone();
    const document = { ...samples.documents, thumbnailBase64: 'A'.repeat(MAX_THUMBNAIL_LENGTH) };

    await phone.save({ upsert: { documents: createCopies(document, 100) } });

    expect(getLargestValueSize(phone.storage)).toBeLessThan(ONE_MEGABYTE);
  });

  test('with 50,000 imported ids', async () => {
    const phone = await openPhone();
    const lastImportTripIds = createCopies({}, 50_000).map(({ id }) => id);

    await phone.dispatch(savePreferences({ lastImportTripIds }));

    expect(getLargestValueSize(phone.storage)).toBeLessThan(ONE_MEGABYTE);
  });
});
