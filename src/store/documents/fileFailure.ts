import { MAX_DOCUMENT_BYTES } from '@/domain/documents/documentDetails';
import type { Services } from '@/services/types';

export type FileFailure = 'DISK_FULL' | 'FAILED';

/** The native modules have no common error code for a full disk, so the free space decides. */
export function isDiskFull({ files }: Services): boolean {
  return files.getAvailableBytes() < MAX_DOCUMENT_BYTES;
}

/** Classifies the error of a local file operation, and reports it unless the disk is full. */
export function handleFileError(error: unknown, services: Services): FileFailure {
  if (isDiskFull(services)) return 'DISK_FULL';
  services.crashReporter.reportError(error);
  return 'FAILED';
}
