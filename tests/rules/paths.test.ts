import { randomUUID } from 'node:crypto';

import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';

import { COLLECTION_NAMES } from '@/domain/records/collections';

import { createSampleRecords, createTombstone, createVersion } from '../support/sampleRecords';
import { expectAllowed, expectDenied, setUpRulesProject, writeVersion } from './rulesEnvironment';

const project = setUpRulesProject();
let userId, owner, otherUser;

beforeEach(() => {
  userId = randomUUID();
  owner = project.connectAsUser(userId);
  otherUser = project.connectAsUser(randomUUID());
});

const markAccountDeleted = () =>
  setDoc(doc(project.connectAsServer(), `deletedAccounts/${userId}`), { expiresAt: new Date() });

test.each(COLLECTION_NAMES.filter((name) => name !== 'user'))(
  'only the owner lists %s',
  async (collectionName) => {
    const path = `users/${userId}/${collectionName}`;

    await expectAllowed(getDocs(collection(owner, path)));
    await expectDenied(getDocs(collection(otherUser, path)));
    await expectDenied(getDocs(collection(project.connectSignedOut(), path)));
  },
);

test('nobody queries across users', async () => {
  await expectDenied(getDocs(collection(owner, 'users')));
  await expectDenied(getDocs(collectionGroup(owner, 'trips')));
});

test.each(['roles/x', 'users/UID/roles/x', 'users/UID/user/x', 'users/UID/trips/trip/notes/x'])(
  'the unknown path %s is closed',
  async (pathTemplate) => {
    const path = pathTemplate.replace('UID', userId);

    await expectDenied(writeVersion(owner, path, createTombstone({ id: 'x' })));
    await expectDenied(getDoc(doc(owner, path)));
  },
);

describe('deletedAccounts', () => {
  const getMarker = (client) => doc(client, `deletedAccounts/${userId}`);

  test('only the owner reads a marker', async () => {
    await markAccountDeleted();

    expect((await getDoc(getMarker(owner))).exists()).toBe(true);
    await expectDenied(getDoc(getMarker(otherUser)));
    await expectDenied(getDocs(collection(owner, 'deletedAccounts')));
  });

  test('the owner can neither create nor delete a marker', async () => {
    await expectDenied(setDoc(getMarker(owner), { expiresAt: new Date() }));
    await markAccountDeleted();
    await expectDenied(deleteDoc(getMarker(owner)));
  });
});

describe('chunks', () => {
  const { documents: parent } = createSampleRecords();
  const getParentPath = () => `users/${userId}/documents/${parent.id}`;
  const getChunk = (client) => doc(client, `${getParentPath()}/chunks/0`);
  const listChunks = (client) => getDocs(collection(client, `${getParentPath()}/chunks`));
  const createChunk = (byteCount = 4) => ({
    data: Bytes.fromUint8Array(new Uint8Array(byteCount)),
  });

  test('the owner writes, lists and deletes a chunk before its parent exists', async () => {
    await setDoc(getChunk(owner), createChunk(900_000));
    expect((await listChunks(owner)).size).toBe(1);

    await deleteDoc(getChunk(owner));
    expect((await listChunks(owner)).size).toBe(0);
  });

  test('the owner writes and overwrites a chunk of a live parent', async () => {
    await writeVersion(owner, getParentPath(), createVersion(parent));

    await expectAllowed(setDoc(getChunk(owner), createChunk(1)));
    await expectAllowed(setDoc(getChunk(owner), createChunk(2)));
  });

  test('a chunk of a deleted parent can be deleted but not created', async () => {
    await setDoc(getChunk(owner), createChunk());
    await writeVersion(owner, getParentPath(), createTombstone(parent));

    await expectAllowed(deleteDoc(getChunk(owner)));
    await expectDenied(setDoc(getChunk(owner), createChunk()));
  });

  test.each([
    ['more than 900,000 bytes', () => createChunk(900_001)],
    ['text', () => ({ data: 'text' })],
    ['no data', () => ({})],
    ['another field', () => ({ ...createChunk(), role: 'admin' })],
  ])('a chunk with %s is refused', async (_description, createData) => {
    await expectDenied(setDoc(getChunk(owner), createData()));
  });

  test.each([
    ['another user', () => otherUser],
    ['a signed-out client', () => project.connectSignedOut()],
  ])('%s has no access', async (_description, connect) => {
    const client = connect();

    await expectDenied(setDoc(getChunk(client), createChunk()));
    await expectDenied(getDoc(getChunk(client)));
    await expectDenied(listChunks(client));
    await expectDenied(deleteDoc(getChunk(client)));
  });

  test('a deleted account cannot write a chunk', async () => {
    await markAccountDeleted();

    await expectDenied(setDoc(getChunk(owner), createChunk()));
  });
});
