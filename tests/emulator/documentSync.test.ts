import { randomUUID } from 'node:crypto';

import { collection, getCountFromServer } from 'firebase/firestore';

import { getRemotePath } from '@/services/documentStore';
import { CHUNK_SIZE_BYTES, FirestoreDocumentStore } from '@/services/firestoreDocumentStore';
import { createFirestoreDatabase } from '@/services/remoteDatabase';
import { saveScan } from '@/store/documents/saveDocument';
import { selectDocuments } from '@/store/documents/selectors';

import { createFakePrinter } from '../../dev/fakes/fakePrinter';
import { createMemoryFiles } from '../../dev/fakes/memoryFiles';
import { setUpRulesProject } from '../rules/rulesEnvironment';
import { closePhones, openSyncingPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

const project = setUpRulesProject();
let userId;

beforeEach(() => {
  userId = randomUUID();
});
afterEach(closePhones);

function openClient() {
  const firestore = project.connectAsUser(userId);
  const files = createMemoryFiles();
  return openSyncingPhone({
    userId,
    files,
    printer: createFakePrinter(files),
    documentStore: new FirestoreDocumentStore(firestore, files),
    remoteDatabase: createFirestoreDatabase(firestore),
  });
}

async function addDocument(phone, chunkCount) {
  phone.printer.minimumSizeBytes = chunkCount * CHUNK_SIZE_BYTES - 1;
  const details = { title: 'Passport', category: 'PASSPORT' };
  return (await phone.dispatch(saveScan(await phone.scanner.scanPages(), details))).documentId;
}

test('a second phone receives the record with its remotePath', async () => {
  const [first, second] = [await openClient(), await openClient()];

  const remotePath = getRemotePath(userId, await addDocument(first, 2));

  await waitUntil(() => expect(second.select(selectDocuments)).toMatchObject([{ remotePath }]));
});

test('a deletion on a second phone during the upload leaves no chunk', async () => {
  const [first, second] = [await openClient(), await openClient()];
  const readBytes = jest.spyOn(first.files, 'readBytes');
  const id = await addDocument(first, 30);
  await waitUntil(() => expect(readBytes.mock.calls.length).toBeGreaterThan(1));

  await second.save({ remove: { documents: [id] } });

  const markers = [expect.stringMatching(/\.removed$/)];
  await waitUntil(() => expect([...first.files.contents.keys()]).toEqual(markers));
  const chunks = collection(project.connectAsServer(), getRemotePath(userId, id), 'chunks');
  expect((await getCountFromServer(chunks)).data().count).toBe(0);
});
