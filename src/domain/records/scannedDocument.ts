import { number, object, type InferType } from 'yup';

import { createEnumField, createTextField, dateTimeField, idField } from './fields';

export const MAX_TITLE_LENGTH = 80;
export const MAX_THUMBNAIL_LENGTH = 40_000;
export const DOCUMENT_CATEGORIES = ['PASSPORT', 'PR_CARD', 'TRAVEL', 'WORK', 'OTHER'] as const;

/** The local file is named after `id`, because the app's directory moves between app updates. */
export const scannedDocumentSchema = object({
  id: idField,
  title: createTextField(MAX_TITLE_LENGTH).required('validation.titleRequired'),
  category: createEnumField(DOCUMENT_CATEGORIES),
  pageCount: number().integer().min(1).required(),
  sizeBytes: number().integer().min(0).required(),
  /** A JPEG of the first page, so that another phone shows it before downloading the PDF. */
  thumbnailBase64: createTextField(MAX_THUMBNAIL_LENGTH).nullable(),
  /** Null until the upload is complete. */
  remotePath: createTextField(300).nullable(),
  createdAt: dateTimeField,
});

export type ScannedDocument = InferType<typeof scannedDocumentSchema>;
