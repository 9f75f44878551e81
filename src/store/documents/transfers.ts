import { getRemotePath } from '@/services/documentStore';

import { recordsSaved } from '../records/actions';
import { selectRecordById } from '../records/selectors';
import type { SyncContext } from '../sync/types';
import { getAccountPaths } from './paths';
import { selectDocuments } from './selectors';

interface Transfer {
  kind: 'UPLOAD' | 'REMOVAL';
  documentId: string;
}

/** Derives the outstanding work from the records and files, so no queue has to be stored. */
export function listTransfers({ store, services: { files }, userId }: SyncContext): Transfer[] {
  const paths = getAccountPaths(userId);
  const hasFile = (path: string) => files.exists(files.getUri(path));
  const state = store.getState();
  const uploads = selectDocuments(state)
    .filter(({ id, remotePath }) => remotePath === null && hasFile(paths.getPdfPath(id)))
    .map(({ id }): Transfer => ({ kind: 'UPLOAD', documentId: id }));
  // Once the server has the tombstone, its rules refuse the chunks of any running upload.
  const removals = state.records.documents
    .filter(({ deleted, syncState }) => deleted && syncState === 'SYNCED')
    .filter(({ id }) => !hasFile(paths.getRemovalMarkerPath(id)))
    .map(({ id }): Transfer => ({ kind: 'REMOVAL', documentId: id }));
  return [...removals, ...uploads];
}

async function uploadFile(context: SyncContext, documentId: string, signal: AbortSignal) {
  const { store, services, userId } = context;
  const localUri = services.files.getUri(getAccountPaths(userId).getPdfPath(documentId));
  const remotePath = await services.documentStore.put(userId, documentId, localUri, signal);
  const document = selectRecordById(store.getState(), 'documents', documentId);
  if (document?.remotePath !== null || signal.aborted) return;

  // With `savedAt: 0` this version is only just later than the current one, so a concurrent
  // rename on another phone wins. That resets `remotePath`, and this function runs again.
  const changes = { upsert: { documents: [{ ...document, remotePath }] } };
  store.dispatch(recordsSaved({ changes, savedAt: 0 }));
}

async function removeRemoteFile(context: SyncContext, documentId: string, signal: AbortSignal) {
  const { services, userId } = context;
  await services.documentStore.remove(getRemotePath(userId, documentId));
  if (signal.aborted) return;
  const markerPath = getAccountPaths(userId).getRemovalMarkerPath(documentId);
  services.files.appendBytes(services.files.getUri(markerPath), new Uint8Array());
}

/** Changes nothing on the phone after `signal` is aborted. */
export function runTransfer(context: SyncContext, transfer: Transfer, signal: AbortSignal) {
  const run = transfer.kind === 'UPLOAD' ? uploadFile : removeRemoteFile;
  return run(context, transfer.documentId, signal);
}
