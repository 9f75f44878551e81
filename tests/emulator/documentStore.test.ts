import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { collection, getCountFromServer } from 'firebase/firestore';

import { MAX_DOCUMENT_BYTES } from '@/domain/documents/documentDetails';
import { getRemotePath } from '@/services/documentStore';
import { CHUNK_SIZE_BYTES, FirestoreDocumentStore } from '@/services/firestoreDocumentStore';

import { FakeDocumentStore } from '../../dev/FakeDocumentStore';
import { createMemoryFiles } from '../../dev/fakes/memoryFiles';
import { setUpRulesProject } from '../rules/rulesEnvironment';

const LARGE_FILE_TIMEOUT_MS = 240_000;
const SOURCE_URI = 'memory://source.pdf';
const TARGET_URI = 'memory://target.pdf';

const project = setUpRulesProject();
const { signal } = new AbortController();
let userId;
let remotePath;
let files;
let store;

const createFirestoreStore = () => new FirestoreDocumentStore(project.connectAsUser(userId), files);
const hashFile = (uri) => createHash('sha256').update(files.contents.get(uri)).digest('hex');
const downloadFile = (options) =>
  store.get(remotePath, TARGET_URI, { signal, onProgress: () => {}, ...options });

function uploadFile(sizeBytes, uploadSignal = signal) {
  files.appendBytes(SOURCE_URI, randomBytes(sizeBytes));
  return store.put(userId, 'document', SOURCE_URI, uploadSignal);
}

beforeEach(() => {
  userId = randomUUID();
  remotePath = getRemotePath(userId, 'document');
  files = createMemoryFiles();
});

describe.each([
  ['FakeDocumentStore', () => new FakeDocumentStore(files)],
  ['FirestoreDocumentStore', createFirestoreStore],
])('the contract of %s', (_name, createStore) => {
  beforeEach(() => {
    store = createStore();
  });

  test.each([1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1, MAX_DOCUMENT_BYTES])(
    'a file of %i bytes reaches a second client byte for byte',
    async (sizeBytes) => {
      expect(await uploadFile(sizeBytes)).toBe(remotePath);
      store = createStore();

      expect(await downloadFile()).toBe(true);
      expect(hashFile(TARGET_URI)).toBe(hashFile(SOURCE_URI));
    },
    LARGE_FILE_TIMEOUT_MS,
  );

  test('a download reports its progress up to the size of the file', async () => {
    await uploadFile(2 * CHUNK_SIZE_BYTES - 10);
    const onProgress = jest.fn();

    await downloadFile({ onProgress });

    expect(onProgress.mock.calls).toEqual([[expect.any(Number)], [2 * CHUNK_SIZE_BYTES - 10]]);
  });

  test('a repeated upload leaves the file unchanged', async () => {
    await uploadFile(100);
    await store.put(userId, 'document', SOURCE_URI, signal);

    await downloadFile();
    expect(hashFile(TARGET_URI)).toBe(hashFile(SOURCE_URI));
  });

  test('an aborted upload rejects and stores no file', async () => {
    await expect(uploadFile(100, AbortSignal.abort())).rejects.toThrow('aborted');

    expect(await downloadFile()).toBe(false);
  });

  test('an aborted download rejects', async () => {
    await uploadFile(100);

    await expect(downloadFile({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  });

  test('a removed file cannot be downloaded', async () => {
    await uploadFile(CHUNK_SIZE_BYTES + 1);

    await store.remove(remotePath);

    expect(await downloadFile()).toBe(false);
  });

  test('removing an unknown file succeeds', async () => {
    await expect(store.remove(remotePath)).resolves.toBeUndefined();
  });
});

describe('a Firestore upload that is interrupted after 2 of 4 chunks', () => {
  let readBytes;

  beforeEach(async () => {
    store = createFirestoreStore();
    readBytes = jest.spyOn(files, 'readBytes');
    const interruptingSignal = {
      get aborted() {
        return readBytes.mock.calls.length === 2;
      },
    };
    await expect(uploadFile(3.5 * CHUNK_SIZE_BYTES, interruptingSignal)).rejects.toThrow('aborted');
    readBytes.mockClear();
  });

  test('is not downloaded as a whole file', async () => {
    expect(await downloadFile()).toBe(false);
  });

  test('continues at the third chunk after a restart', async () => {
    await createFirestoreStore().put(userId, 'document', SOURCE_URI, signal);

    expect(readBytes.mock.calls.map(([, offset]) => offset / CHUNK_SIZE_BYTES)).toEqual([2, 3]);
    await downloadFile();
    expect(hashFile(TARGET_URI)).toBe(hashFile(SOURCE_URI));
  });

  test('leaves no chunk after its removal', async () => {
    await store.remove(remotePath);

    const chunks = collection(project.connectAsServer(), remotePath, 'chunks');
    expect((await getCountFromServer(chunks)).data().count).toBe(0);
  });
});

test('another user can neither download nor remove a file', async () => {
  store = createFirestoreStore();
  await uploadFile(100);
  store = new FirestoreDocumentStore(project.connectAsUser('another-user'), files);

  await expect(downloadFile()).rejects.toThrow();
  await expect(store.remove(remotePath)).rejects.toMatchObject({ code: 'permission-denied' });
});
