import type { ComponentType } from 'react';
import PdfRendererView, { type PdfRendererViewPropsType } from 'react-native-pdf-renderer';

/** `source` is a file URI. `onPageChange` receives a zero-based index. */
export type PdfViewProps = Pick<
  PdfRendererViewPropsType,
  'source' | 'style' | 'onPageChange' | 'onError'
>;

export interface PdfViewer {
  PdfView: ComponentType<PdfViewProps>;
}

export const devicePdfViewer: PdfViewer = { PdfView: PdfRendererView };
