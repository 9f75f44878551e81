import { randomUUID } from 'node:crypto';

import { collection, disableNetwork, enableNetwork, getDocs } from 'firebase/firestore';

import { createFirestoreDatabase } from '@/services/remoteDatabase';
import { selectTrips } from '@/store/records/selectors';
import { requestSync } from '@/store/sync';

import { createDriverHistory } from '../../dev/seed/driverHistory';
import { setUpRulesProject, writeVersion } from '../rules/rulesEnvironment';
import { createTrip } from '../support/factories';
import { closePhones, openPhone, openSyncingPhone, restartPhone } from '../support/phone';
import { createVersion } from '../support/sampleRecords';
import { expectConvergence, listVersions, simulateTwoPhones } from '../support/syncSimulation';
import { waitUntil } from '../support/waitUntil';

const project = setUpRulesProject();
const trip = createTrip();
let userId;

beforeEach(() => {
  userId = randomUUID();
});
afterEach(closePhones);

/** While `areRepliesLost`, a write commits but its caller sees a failure, as after a timeout. */
function connectDatabase() {
  const firestore = project.connectAsUser(userId);
  const database = createFirestoreDatabase(firestore);
  return {
    ...database,
    firestore,
    areRepliesLost: false,
    write(...args) {
      const result = database.write(...args);
      return this.areRepliesLost ? Promise.resolve('FAILED') : result;
    },
  };
}

const openClient = () => openSyncingPhone({ userId, remoteDatabase: connectDatabase() });
const waitForSync = (phone) => waitUntil(() => expect(phone.getSyncStatus().kind).toBe('SYNCED'));

test("a new phone pulls a driver's history", async () => {
  const { trips, crossings } = createDriverHistory({
    tripCount: 250,
    today: '2026-06-01',
    seed: 1,
  });
  const first = await openClient();
  await first.save({ upsert: { trips, crossings } });
  await waitForSync(first);

  const second = await openClient();
  await waitForSync(second);

  expect(listVersions(second, 'trips')).toEqual(listVersions(first, 'trips'));
  expect(listVersions(second, 'crossings')).toHaveLength(500);
});

test('a start with nothing changed reads no document', async () => {
  await connectDatabase().write(userId, [{ collectionName: 'trips', record: createVersion(trip) }]);
  const phone = await openClient();
  await waitForSync(phone);
  await phone.session.close();
  const remoteDatabase = connectDatabase();
  const { watchPage } = remoteDatabase;
  const pageLengths = [];
  remoteDatabase.watchPage = (pageQuery, observer) =>
    watchPage(pageQuery, {
      ...observer,
      onPage: (page) => pageLengths.push(page.documents.length),
    });

  (await restartPhone(phone, { remoteDatabase })).session.startSync();

  await waitUntil(() => expect(pageLengths).toEqual(Array(8).fill(0)));
});

test("the SDK's empty offline cache does not complete the first pull", async () => {
  const remoteDatabase = connectDatabase();
  await disableNetwork(remoteDatabase.firestore);
  const phone = await openSyncingPhone({ userId, remoteDatabase });

  // The SDK raises snapshots in order, so the pull's cached ones come before this one.
  await getDocs(collection(remoteDatabase.firestore, `users/${userId}/trips`));
  expect(phone.getFirstPullStatus()).toBe('LOADING');

  await enableNetwork(remoteDatabase.firestore);
  await waitUntil(() => expect(phone.getFirstPullStatus()).toBe('DONE'));
});

test('invalid documents on the server do not stop a pull', async () => {
  const server = project.connectAsServer();
  await writeVersion(server, `users/${userId}/trips/no-fields`, {});
  await writeVersion(server, `users/${userId}/trips/text-timestamp`, { syncedAt: 'yesterday' });
  await writeVersion(server, `users/${userId}/trips/${trip.id}`, createVersion(trip));

  const phone = await openClient();
  await waitForSync(phone);

  expect(phone.select(selectTrips)).toMatchObject([trip]);
});

test('a stale record takes the later version and does not block its batch', async () => {
  const phone = await openPhone({ userId, remoteDatabase: connectDatabase() });
  await phone.saveTrips(trip, createTrip());
  const record = createVersion({ ...trip, note: 'Later' }, Date.now() + 60_000);
  await connectDatabase().write(userId, [{ collectionName: 'trips', record }]);

  phone.session.startSync();
  await waitForSync(phone);

  expect(phone.select(selectTrips)).toMatchObject([record, { syncState: 'SYNCED' }]);
});

test("a pull of another user's records fails", async () => {
  const phone = await openSyncingPhone({ userId: 'other', remoteDatabase: connectDatabase() });

  await waitUntil(() => expect(phone.getFirstPullStatus()).toBe('FAILED'));
});

const emulatorBackend = {
  faults: ['DISCONNECTED', 'REPLIES_LOST'],
  async connect(previousDatabase) {
    if (previousDatabase) await project.disconnectClient(previousDatabase.firestore);
    return connectDatabase();
  },
  async setFault(database, fault) {
    database.areRepliesLost = fault === 'REPLIES_LOST';
    await disableNetwork(database.firestore);
    if (fault !== 'DISCONNECTED') await enableNetwork(database.firestore);
  },
  passTime: (random) => new Promise((resolve) => setTimeout(resolve, random() * 200)),
};

test.each([1, 2, 3])('two phones converge with nothing lost (seed %i)', async (seed) => {
  const result = await simulateTwoPhones({ seed, stepCount: 80, userId, backend: emulatorBackend });
  for (const phone of result.phones) phone.dispatch(requestSync());

  await waitUntil(() => expectConvergence(result));
});
