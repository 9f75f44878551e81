import type { ValidationError } from 'yup';

import { scannedDocumentSchema, type ScannedDocument } from '../records/scannedDocument';

export const MAX_DOCUMENT_MEGABYTES = 25;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;

export type DocumentCategory = ScannedDocument['category'];

/** The fields that the user enters. */
export type DocumentDetails = Pick<ScannedDocument, 'title' | 'category'>;

type TitleProblem = 'validation.titleRequired' | 'validation.textTooLong';

/** Returns the catalog key of the message for an invalid `title`. */
export function checkTitle(title: string): TitleProblem | undefined {
  try {
    scannedDocumentSchema.validateSyncAt('title', { title: title.trim() });
    return undefined;
  } catch (error) {
    return (error as ValidationError).message as TitleProblem;
  }
}
