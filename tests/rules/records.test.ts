import { randomUUID } from 'node:crypto';

import { deleteDoc, doc, getDoc, Timestamp } from 'firebase/firestore';

import { COLLECTION_NAMES } from '@/domain/records/collections';

import { createSampleRecords, createTombstone, createVersion } from '../support/sampleRecords';
import {
  expectAllowed,
  expectDenied,
  getRecordPath,
  setUpRulesProject,
  writeVersion,
} from './rulesEnvironment';

const project = setUpRulesProject();

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  let userId, record, path, owner;

  beforeEach(() => {
    userId = randomUUID();
    record = createSampleRecords(userId)[collectionName];
    path = getRecordPath(userId, collectionName, record.id);
    owner = project.connectAsUser(userId);
  });

  test('the owner creates, updates and reads a record', async () => {
    await writeVersion(owner, path, createVersion(record, 1000));
    await writeVersion(owner, path, createVersion(record, 2000));

    expect((await getDoc(doc(owner, path))).data()).toMatchObject(createVersion(record, 2000));
  });

  test.each([
    ['another user', () => project.connectAsUser(randomUUID())],
    ['a signed-out client', () => project.connectSignedOut()],
  ])('%s can neither create, read, update nor delete', async (_description, connect) => {
    const client = connect();
    await expectDenied(writeVersion(client, path, createVersion(record)));
    await writeVersion(owner, path, createVersion(record));

    await expectDenied(getDoc(doc(client, path)));
    await expectDenied(writeVersion(client, path, createTombstone(record, 2000)));
    await expectDenied(deleteDoc(doc(client, path)));
  });

  test('the owner cannot delete a record outright', async () => {
    await writeVersion(owner, path, createVersion(record));

    await expectDenied(deleteDoc(doc(owner, path)));
  });

  test('role and plan are refused on a record and on a tombstone', async () => {
    await expectDenied(writeVersion(owner, path, { ...createVersion(record), role: 'admin' }));
    await expectDenied(writeVersion(owner, path, { ...createTombstone(record), plan: 'paid' }));
  });

  test('every field is required', async () => {
    for (const field of Object.keys(createVersion(record))) {
      const { [field]: _omitted, ...version } = createVersion(record);
      await expectDenied(writeVersion(owner, path, version));
    }
  });

  test('no field accepts a value of another type', async () => {
    for (const field of Object.keys(createVersion(record))) {
      const version = { ...createVersion(record), [field]: { role: 'admin' } };
      await expectDenied(writeVersion(owner, path, version));
    }
  });

  test("an id other than the document's is refused", async () => {
    await expectDenied(writeVersion(owner, path, createVersion({ ...record, id: 'other' })));
  });

  test('a syncedAt chosen by the client is refused', async () => {
    const version = { ...createVersion(record), syncedAt: new Timestamp(1, 0) };

    await expectDenied(writeVersion(owner, path, version));
  });

  test('an older updatedAt is refused', async () => {
    await writeVersion(owner, path, createVersion(record, 2000));

    await expectDenied(writeVersion(owner, path, createVersion(record, 1999)));
  });

  test('a tombstone is accepted only without personal fields', async () => {
    await expectDenied(writeVersion(owner, path, { ...record, ...createTombstone(record) }));
    await expectAllowed(writeVersion(owner, path, createTombstone(record)));
  });

  test('a deleted account cannot write', async () => {
    await writeVersion(project.connectAsServer(), `deletedAccounts/${userId}`, {});

    await expectDenied(writeVersion(owner, path, createVersion(record)));
  });
});
