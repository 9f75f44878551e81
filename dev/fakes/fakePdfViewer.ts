import type { PdfViewer } from '@/services/pdfViewer';

/** Draws nothing. `dev/preview/createPreviewPdfViewer.tsx` draws the pages in a browser. */
export function createFakePdfViewer(): PdfViewer {
  return { PdfView: () => null };
}
