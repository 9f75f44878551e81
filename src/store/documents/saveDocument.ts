import { MAX_DOCUMENT_BYTES, type DocumentDetails } from '@/domain/documents/documentDetails';
import type { PrintableHtml } from '@/domain/documents/printableHtml';
import {
  createScanHtml,
  PAGE_JPEG_OPTIONS,
  THUMBNAIL_JPEG_OPTIONS,
  type JpegImage,
} from '@/domain/documents/scan';
import { MAX_THUMBNAIL_LENGTH, type ScannedDocument } from '@/domain/records/scannedDocument';

import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../types';
import { handleFileError, type FileFailure } from './fileFailure';
import { getAccountPaths } from './paths';

export type SaveFailure = FileFailure | 'TOO_LARGE';

type SaveResult = { documentId: string } | { failure: SaveFailure };

/** Prints `source` to a PDF and adds it to Documents. A failure leaves no document or file. */
export function saveDocument(
  source: PrintableHtml,
  fields: DocumentDetails & Pick<ScannedDocument, 'thumbnailBase64'>,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, _getState, { services, userId }) => {
    const { clock, files, idGenerator, printer } = services;
    const id = idGenerator.createId();
    let temporaryUri: string | undefined;
    let sizeBytes: number;
    try {
      temporaryUri = await printer.createPdf(source);
      sizeBytes = files.getSize(temporaryUri);
      if (sizeBytes > MAX_DOCUMENT_BYTES) return { failure: 'TOO_LARGE' };
      await files.move(temporaryUri, files.getUri(getAccountPaths(userId).getPdfPath(id)));
    } catch (error) {
      return { failure: handleFileError(error, services) };
    } finally {
      if (temporaryUri) files.remove(temporaryUri);
    }

    const document: ScannedDocument = {
      ...fields,
      id,
      pageCount: source.pageCount,
      sizeBytes,
      remotePath: null,
      createdAt: clock.getLocalNow(),
    };
    if (await dispatch(saveRecords({ upsert: { documents: [document] } }))) {
      return { documentId: id };
    }
    // The record is still in memory, where a second attempt would duplicate it.
    await dispatch(saveRecords({ remove: { documents: [id] } }));
    return { failure: 'DISK_FULL' };
  };
}

/** Saves one PDF page for each of `imageUris`. The images are left in place. */
export function saveScan(
  imageUris: [string, ...string[]],
  details: DocumentDetails,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, _getState, { services }) => {
    const { encodeJpeg } = services.imageEncoder;
    const images: JpegImage[] = [];
    let thumbnail: JpegImage;
    try {
      // In sequence, so that only one full-size bitmap is in memory.
      for (const uri of imageUris) images.push(await encodeJpeg(uri, PAGE_JPEG_OPTIONS));
      thumbnail = await encodeJpeg(imageUris[0], THUMBNAIL_JPEG_OPTIONS);
    } catch (error) {
      return { failure: handleFileError(error, services) };
    }

    const thumbnailBase64 =
      thumbnail.base64.length > MAX_THUMBNAIL_LENGTH ? null : thumbnail.base64;
    const source = createScanHtml(details.title, images);
    return dispatch(saveDocument(source, { ...details, thumbnailBase64 }));
  };
}
