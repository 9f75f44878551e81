import { getRemotePath } from '@/services/documentStore';

import { FakeDocumentStore } from '../../../dev/FakeDocumentStore';
import { createFakePrinter } from '../../../dev/fakes/fakePrinter';
import { createMemoryFiles } from '../../../dev/fakes/memoryFiles';
import { createMemoryRemoteDatabase } from '../../../dev/fakes/memoryRemoteDatabase';
import { closePhones, openSyncingPhone, restartPhone, USER_ID } from '../../../tests/support/phone';
import { downloadDocument } from './downloadDocument';
import { saveScan } from './saveDocument';
import { selectDocuments } from './selectors';

const MAX_BACKOFF_MS = 300_000;
let remoteFiles;
let first;
let second;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getDocument = (phone) => phone.select(selectDocuments)[0];
const hasPdf = ({ files }) => [...files.contents.keys()].some((uri) => uri.endsWith('.pdf'));

function openClient(server) {
  const files = createMemoryFiles();
  return openSyncingPhone({
    files,
    printer: createFakePrinter(files),
    documentStore: new FakeDocumentStore(files, remoteFiles),
    remoteDatabase: createMemoryRemoteDatabase(server),
  });
}

async function addDocument() {
  const details = { title: 'Passport', category: 'PASSPORT' };
  const { documentId } = await first.dispatch(saveScan(await first.scanner.scanPages(), details));
  await advanceTime();
  return documentId;
}

async function deleteDocument(phone, id) {
  await phone.save({ remove: { documents: [id] } });
  await advanceTime();
}

async function setOnline(phone, isOnline) {
  phone.network.setOnline(isOnline);
  await advanceTime();
}

function downloadPdf(phone, id) {
  const { signal } = new AbortController();
  return phone.dispatch(downloadDocument(id, { signal, onProgress: () => {} }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  remoteFiles = createMemoryFiles();
  first = await openClient();
  second = await openClient(first.remoteDatabase.server);
});
afterEach(closePhones);

describe('upload', () => {
  test('leaves remotePath null until it is complete', async () => {
    first.documentStore.delayMs = 5000;
    const id = await addDocument();
    expect(getDocument(first).remotePath).toBeNull();

    await advanceTime(5000);

    expect(getDocument(second).remotePath).toBe(getRemotePath(USER_ID, id));
  });

  test('keeps the local PDF', async () => {
    await addDocument();

    expect(remoteFiles.contents.size).toBe(1);
    expect(hasPdf(first)).toBe(true);
  });

  test('is repeated after a failure', async () => {
    first.documentStore.shouldFail = true;
    await addDocument();
    expect(getDocument(first).remotePath).toBeNull();

    first.documentStore.shouldFail = false;
    await advanceTime(MAX_BACKOFF_MS);

    expect(getDocument(first).remotePath).not.toBeNull();
  });

  test('waits for a connection', async () => {
    await setOnline(first, false);
    await addDocument();
    expect(remoteFiles.contents.size).toBe(0);

    await setOnline(first, true);

    expect(remoteFiles.contents.size).toBe(1);
  });

  test('resumes after a restart', async () => {
    first.documentStore.delayMs = 5000;
    await addDocument();
    const restarted = await restartPhone(first);
    await advanceTime(5000);
    expect(getDocument(restarted).remotePath).toBeNull();

    restarted.session.startSync();
    await advanceTime(5000);

    expect(getDocument(restarted).remotePath).not.toBeNull();
  });
});

describe('a rename on a phone that has not seen the finished upload', () => {
  let id;

  beforeEach(async () => {
    first.documentStore.delayMs = 5000;
    id = await addDocument();
    await setOnline(second, false);
    await advanceTime(1000);
    await second.save({ upsert: { documents: [{ ...getDocument(second), title: 'Visa' }] } });
    await advanceTime(10_000);
  });

  test('is kept, and the uploading phone restores remotePath', async () => {
    await setOnline(second, true);
    await advanceTime(10_000);

    const expected = { title: 'Visa', remotePath: getRemotePath(USER_ID, id) };
    expect([getDocument(first), getDocument(second)]).toMatchObject([expected, expected]);
  });

  test('does not prevent a download when the uploading phone is gone', async () => {
    await first.session.close();
    await setOnline(second, true);

    expect(await downloadPdf(second, id)).toBe('DOWNLOADED');
    await advanceTime();
    expect(getDocument(second).remotePath).toBe(getRemotePath(USER_ID, id));
  });
});

describe('deletion', () => {
  test('removes the remote file and the PDF on every phone', async () => {
    const id = await addDocument();
    await downloadPdf(second, id);

    await deleteDocument(second, id);

    expect(remoteFiles.contents.size).toBe(0);
    expect([hasPdf(first), hasPdf(second)]).toEqual([false, false]);
  });

  test('while offline removes the local PDF at once, and the remote file after a restart', async () => {
    await second.session.close();
    const id = await addDocument();
    await setOnline(first, false);
    await deleteDocument(first, id);
    expect([hasPdf(first), remoteFiles.contents.size]).toEqual([false, 1]);

    const restarted = await restartPhone(first);
    restarted.session.startSync();
    await setOnline(restarted, true);

    expect(remoteFiles.contents.size).toBe(0);
  });

  test('during an upload removes the file that the upload stores', async () => {
    first.documentStore.delayMs = 5000;
    const id = await addDocument();
    await deleteDocument(first, id);

    await advanceTime(MAX_BACKOFF_MS);

    expect(remoteFiles.contents.size).toBe(0);
    expect(first.select(selectDocuments)).toEqual([]);
  });

  test('asks the store only once', async () => {
    await deleteDocument(first, await addDocument());
    const remove = jest.spyOn(first.documentStore, 'remove');

    (await restartPhone(first)).session.startSync();
    await advanceTime(MAX_BACKOFF_MS);

    expect(remove).not.toHaveBeenCalled();
  });
});
