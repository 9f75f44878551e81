import { getRemotePath, type DownloadOptions } from '@/services/documentStore';

import type { AppThunk } from '../types';
import { isDiskFull, type FileFailure } from './fileFailure';
import { getAccountPaths } from './paths';

export type DownloadResult = FileFailure | 'NOT_UPLOADED' | 'DOWNLOADED';

/**
 * Downloads a document's PDF to its local path. It asks the store even if the record's
 * `remotePath` is null, because a rename on another phone can overwrite that field.
 */
export function downloadDocument(
  documentId: string,
  options: DownloadOptions,
): AppThunk<Promise<DownloadResult>> {
  return async (_dispatch, _getState, { services, userId, retrySync }) => {
    const { documentStore, files, idGenerator } = services;
    const paths = getAccountPaths(userId);
    const temporaryUri = files.getUri(`${paths.temporaryDirectory}/${idGenerator.createId()}`);
    try {
      const remotePath = getRemotePath(userId, documentId);
      if (!(await documentStore.get(remotePath, temporaryUri, options))) return 'NOT_UPLOADED';
      await files.move(temporaryUri, files.getUri(paths.getPdfPath(documentId)));
      // With the file, this phone can restore a null `remotePath`.
      retrySync();
      return 'DOWNLOADED';
    } catch {
      return isDiskFull(services) ? 'DISK_FULL' : 'FAILED';
    } finally {
      files.remove(temporaryUri);
    }
  };
}
