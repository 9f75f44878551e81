import type { Services } from '@/services/types';

import type { SyncContext } from '../sync/types';
import { getAccountPaths } from './paths';

/** Removes the PDFs of documents that were deleted on this phone or another one. */
export function removeDeletedPdfs({ store, services, userId }: SyncContext): void {
  const { files, shareSheet } = services;
  const paths = getAccountPaths(userId);
  const uris = store
    .getState()
    .records.documents.filter(({ deleted }) => deleted)
    .map(({ id }) => files.getUri(paths.getPdfPath(id)))
    .filter((uri) => files.exists(uri));
  for (const uri of uris) files.remove(uri);
  if (uris.length > 0) shareSheet.removeSharedFile();
}

export function eraseAccountFiles(userId: string, { files, scanner, shareSheet }: Services): void {
  files.removeDirectory(files.getUri(getAccountPaths(userId).directory));
  scanner.removeImages();
  shareSheet.removeSharedFile();
}
