import {
  createPrintableHtml,
  LETTER_LANDSCAPE,
  LETTER_PORTRAIT,
  type PrintableHtml,
} from './printableHtml';

export interface JpegOptions {
  maxSidePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface JpegImage {
  base64: string;
  width: number;
  height: number;
}

export const MAX_SCAN_PAGE_COUNT = 20;

/** About 155 dots per inch on a Letter page. */
export const PAGE_JPEG_OPTIONS: JpegOptions = { maxSidePixels: 1700, quality: 0.7 };

export const THUMBNAIL_JPEG_OPTIONS: JpegOptions = { maxSidePixels: 360, quality: 0.5 };

/** An image as tall as the paper can overflow by a rounding error and add a blank page. */
const IMAGE_HEIGHT_RATIO = 0.99;

/** The padding keeps the image off the edge that a printer cannot reach. */
const IMAGE_CSS =
  'img { display: block; box-sizing: border-box; width: 100%; padding: 18px; object-fit: contain; }';

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

/** Fits each image on its own sheet. The paper is landscape only if every image is. */
export function createScanHtml(title: string, images: JpegImage[]): PrintableHtml {
  const isLandscape = images.every(({ width, height }) => width > height);
  const paperSize = isLandscape ? LETTER_LANDSCAPE : LETTER_PORTRAIT;
  const aspectRatio = paperSize.width / (paperSize.height * IMAGE_HEIGHT_RATIO);
  return createPrintableHtml({
    title,
    paperSize,
    css: `${IMAGE_CSS} img { aspect-ratio: ${aspectRatio}; }`,
    pages: images.map(({ base64 }) => `<img src="${toJpegDataUri(base64)}">`),
  });
}
