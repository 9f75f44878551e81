import { randomUUID } from 'node:crypto';

import { createFirestoreDatabase } from '@/services/remoteDatabase';

import { createMemoryRemoteDatabase } from '../../dev/fakes/memoryRemoteDatabase';
import { setUpRulesProject, writeVersion } from '../rules/rulesEnvironment';
import { createTrip } from '../support/factories';
import { FIELD_CASES } from '../support/fieldCases';
import { createSampleRecords, createTombstone, createVersion } from '../support/sampleRecords';
import { waitUntil } from '../support/waitUntil';

const project = setUpRulesProject();
const { server } = createMemoryRemoteDatabase();

const firestoreBackend = {
  connect: (userId) => createFirestoreDatabase(project.connectAsUser(userId)),
  markAccountDeleted: (userId) =>
    writeVersion(project.connectAsServer(), `deletedAccounts/${userId}`, {}),
};
const memoryBackend = {
  connect: () => createMemoryRemoteDatabase(server),
  markAccountDeleted: (userId) => server.markAccountDeleted(userId),
};

describe.each([
  ['Firestore', firestoreBackend],
  ['the in-memory database', memoryBackend],
])('%s', (_name, backend) => {
  const trip = createTrip();
  const editedTrip = { ...trip, note: 'Edited' };
  let userId, database;

  beforeEach(() => {
    userId = randomUUID();
    database = backend.connect(userId);
  });

  function writeRecords(collectionName, records, client = database) {
    const writes = records.map((record) => ({ collectionName, record }));
    return client.write(userId, writes);
  }

  function watchPages({ collectionName = 'trips', cursor = null, pageSize = 10 } = {}) {
    const pages = [];
    const observer = { onPage: (page) => pages.push(page), onError: jest.fn() };
    const unwatch = database.watchPage({ userId, collectionName, cursor, pageSize }, observer);
    return { pages, unwatch };
  }

  async function readPage(pageQuery) {
    const { pages, unwatch } = watchPages(pageQuery);
    await waitUntil(() => expect(pages).not.toEqual([]));
    unwatch();
    return pages[0];
  }

  const getIds = (page) => page.documents.map(({ id }) => id);

  test("a stale write in flight does not hide the server's version from a watch", async () => {
    const { pages, unwatch } = watchPages();
    const otherPhone = backend.connect(userId);
    await writeRecords('trips', [createVersion(editedTrip, 2000)], otherPhone);
    await waitUntil(() => expect(pages.flatMap(getIds)).toEqual([trip.id]));
    const { cursor } = pages.at(-1);
    const pageCount = pages.length;

    await writeRecords('trips', [createVersion(trip, 1000)]);
    unwatch();

    for (const page of pages.slice(pageCount - 1)) expect(page.cursor).toEqual(cursor);
  });

  test.each(Object.keys(createSampleRecords()))('reads back %s', async (collectionName) => {
    const record = createVersion(createSampleRecords(userId)[collectionName]);

    await writeRecords(collectionName, [record]);

    const { documents } = await readPage({ collectionName });
    expect(documents).toEqual([{ id: record.id, data: record }]);
  });

  test.each(['user', 'trips'])('delivers an empty page of %s', async (collectionName) => {
    const page = await readPage({ collectionName });

    expect(page).toEqual({ documents: [], cursor: null, hasMore: false });
  });

  test.each(FIELD_CASES)('checks %s.%s', async (collectionName, field, { valid, invalid }) => {
    const record = createSampleRecords(userId)[collectionName];
    const results = [];

    for (const [index, value] of [...valid, ...invalid].entries()) {
      const version = createVersion({ ...record, [field]: value }, index);
      results.push(await writeRecords(collectionName, [version]));
    }

    expect(results).toEqual([...valid.map(() => 'WRITTEN'), ...invalid.map(() => 'REFUSED')]);
  });

  test.each([
    ['a later edit', createVersion(trip, 5), createVersion(editedTrip, 6), 'WRITTEN'],
    ['an earlier edit', createVersion(trip, 5), createVersion(editedTrip, 4), 'REFUSED'],
    [
      'a different edit with the same time',
      createVersion(trip),
      createVersion(editedTrip),
      'REFUSED',
    ],
    ['a repeated edit', createVersion(trip), createVersion(trip), 'WRITTEN'],
    ['an earlier deletion', createVersion(trip, 5), createTombstone(trip, 4), 'WRITTEN'],
    ['a later edit of a tombstone', createTombstone(trip, 5), createVersion(trip, 6), 'REFUSED'],
    ['a repeated deletion', createTombstone(trip), createTombstone(trip), 'WRITTEN'],
    ['an earlier second deletion', createTombstone(trip, 5), createTombstone(trip, 4), 'REFUSED'],
  ])('orders %s', async (_description, stored, incoming, expected) => {
    await writeRecords('trips', [stored]);

    expect(await writeRecords('trips', [incoming])).toBe(expected);
  });

  test.each([
    ['an unknown field', { role: 'admin' }],
    ['an undefined field', { note: undefined }],
  ])('refuses a whole batch for %s', async (_description, overrides) => {
    const records = [createVersion(trip), createVersion(createTrip(overrides))];

    expect(await writeRecords('trips', records)).toBe('REFUSED');
    expect(getIds(await readPage())).toEqual([]);
  });

  test('refuses the writes of a deleted account', async () => {
    await backend.markAccountDeleted(userId);

    expect(await writeRecords('trips', [createVersion(trip)])).toBe('REFUSED');
  });

  test('pages through one batch without a gap or a repeat', async () => {
    const records = ['c', 'a', 'b'].map((id) => createVersion(createTrip({ id })));
    await writeRecords('trips', records);

    const first = await readPage({ pageSize: 2 });
    const second = await readPage({ pageSize: 2, cursor: first.cursor });
    const third = await readPage({ pageSize: 2, cursor: second.cursor });

    expect([first, second, third].map(getIds)).toEqual([['a', 'b'], ['c'], []]);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  });

  test("delivers only the changed document of another client's write", async () => {
    await writeRecords('trips', [createVersion(trip), createVersion(createTrip())]);
    const { pages } = watchPages();
    await waitUntil(() => expect(pages).toHaveLength(1));

    await writeRecords('trips', [createVersion(editedTrip, 2000)], backend.connect(userId));

    await waitUntil(() => expect(pages.at(-1).documents).toMatchObject([{ data: editedTrip }]));
  });

  test("never delivers the client's own refused write", async () => {
    const { pages } = watchPages();
    await waitUntil(() => expect(pages).toHaveLength(1));

    await writeRecords('trips', [createVersion(createTrip({ destination: '?' }))]);
    await writeRecords('trips', [createVersion(trip)]);

    await waitUntil(() => expect(pages.flatMap(getIds)).toEqual([trip.id]));
  });
});
