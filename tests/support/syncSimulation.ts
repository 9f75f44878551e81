import { selectRecordById } from '@/store/records/selectors';
import { requestSync } from '@/store/sync';

import { createRandom } from '../../dev/seed/driverHistory';
import { createCrossing, createTrip } from './factories';
import { openSyncingPhone, restartPhone } from './phone';

const COLLECTIONS = ['trips', 'crossings'];
const START_MS = Date.parse('2024-03-01T12:00:00Z');
/** A few frozen clock values, so that equal `updatedAt` values are common. */
const CLOCK_SKEWS_MS = [-86_400_000, -1, 0, 0, 1, 3_600_000];

function toVersion({ syncState: _syncState, ...version }) {
  return version;
}

export function listVersions(phone, collectionName) {
  const versions = phone.getRecords(collectionName).map(toVersion);
  return versions.sort((left, right) => left.id.localeCompare(right.id));
}

/**
 * Runs random events on two phones of one account, then repairs every fault.
 *
 * `backend.connect(previousDatabase)` returns the remote database of a new process,
 * `backend.setFault(database, fault)` starts one of `backend.faults` or ends it with null, and
 * `backend.passTime(random)` lets timers and requests run.
 */
export async function simulateTwoPhones({ seed, stepCount, userId, backend }) {
  const random = createRandom(seed * 7919);
  const getRandomItem = (items) => items[Math.floor(random() * items.length)];
  const saves = [];
  const phones = [];

  for (let index = 0; index < 2; index++) {
    const phone = await openSyncingPhone({ userId, remoteDatabase: await backend.connect() });
    phone.clock.freeze();
    phone.clock.setNow(new Date(START_MS));
    phones.push(phone);
  }

  async function saveChanges(phone, changes, idByCollection) {
    const saving = phone.save(changes);
    const entries = Object.entries(idByCollection).map(([collectionName, id]) => ({
      collectionName,
      version: toVersion(phone.getRecords(collectionName).find((record) => record.id === id)),
    }));
    const isConfirmed = await saving;
    saves.push(...entries.map((entry) => ({ ...entry, isConfirmed })));
  }

  function recordCrossing(phone, step) {
    const trip = createTrip({ id: `trip-${step}` });
    const crossing = createCrossing({ id: `crossing-${step}`, tripId: trip.id });
    const upsert = { trips: [trip], crossings: [crossing] };
    return saveChanges(phone, { upsert }, { trips: trip.id, crossings: crossing.id });
  }

  /** Both phones draw from the same few ids, so their edits conflict. */
  function editTrip(phone, step) {
    const id = getRandomItem(['shared-1', 'shared-2', 'shared-3', 'shared-4']);
    const trip =
      phone.select((state) => selectRecordById(state, 'trips', id)) ?? createTrip({ id });
    return saveChanges(
      phone,
      { upsert: { trips: [{ ...trip, note: `step ${step}` }] } },
      { trips: id },
    );
  }

  async function deleteRecord(phone) {
    const collectionName = getRandomItem(COLLECTIONS);
    const id = getRandomItem(phone.getRecords(collectionName))?.id;
    if (id)
      await saveChanges(phone, { remove: { [collectionName]: [id] } }, { [collectionName]: id });
  }

  async function restartProcess(phone) {
    phone.session.stopSync();
    const remoteDatabase = await backend.connect(phone.remoteDatabase);
    const restarted = await restartPhone(phone, { remoteDatabase });
    restarted.session.startSync();
    phones[phones.indexOf(phone)] = restarted;
  }

  const events = [
    recordCrossing,
    editTrip,
    editTrip,
    editTrip,
    deleteRecord,
    restartProcess,
    (phone) => phone.network.setOnline(random() < 0.6),
    (phone) =>
      backend.setFault(phone.remoteDatabase, getRandomItem([null, null, ...backend.faults])),
    (phone) => phone.clock.setNow(new Date(START_MS + getRandomItem(CLOCK_SKEWS_MS))),
    (phone) => (phone.storage.shouldFailWrites = random() < 0.3),
    (phone) => phone.dispatch(requestSync()),
    () => backend.passTime(random),
    () => backend.passTime(random),
  ];
  for (let step = 0; step < stepCount; step++)
    await getRandomItem(events)(getRandomItem(phones), step);

  for (const phone of phones) {
    phone.storage.shouldFailWrites = false;
    await backend.setFault(phone.remoteDatabase, null);
    phone.network.setOnline(true);
  }
  return { phones, saves };
}

export function expectConvergence({ phones: [first, second], saves }) {
  expect(first.getSyncStatus()).toEqual({ kind: 'SYNCED', unsyncedCount: 0 });
  expect(second.getSyncStatus()).toEqual({ kind: 'SYNCED', unsyncedCount: 0 });

  for (const collectionName of COLLECTIONS) {
    const finalVersions = listVersions(first, collectionName);
    const collectionSaves = saves.filter((save) => save.collectionName === collectionName);
    expect(listVersions(second, collectionName)).toEqual(finalVersions);
    expect(collectionSaves.map((save) => save.version)).toEqual(
      expect.arrayContaining(finalVersions),
    );

    const lostSaves = collectionSaves.filter(({ version, isConfirmed }) => {
      const final = finalVersions.find(({ id }) => id === version.id);
      const isKept = final?.deleted || (!version.deleted && final?.updatedAt >= version.updatedAt);
      return isConfirmed && !isKept;
    });
    expect(lostSaves).toEqual([]);
  }
}
