import { toJpegDataUri, type JpegImage } from '@/domain/documents/scan';
import type { Scanner } from '@/services/scanner';

import samplePages from './samplePages.json';

export interface FakeScanner extends Scanner {
  mode: 'granted' | 'denied' | 'unavailable';
  /** The result of the next scan. An empty list is a cancelled scan. */
  pages: JpegImage[];
  /** The number of scanned images that have not been removed. */
  imageCount: number;
}

export function createFakeScanner(): FakeScanner {
  const scanner: FakeScanner = {
    mode: 'granted',
    pages: [samplePages.stamps, samplePages.letter],
    imageCount: 0,
    requestPermission: async () => scanner.mode !== 'denied',
    async scanPages() {
      if (scanner.mode !== 'granted') throw new Error(`The scanner is ${scanner.mode}`);
      scanner.imageCount += scanner.pages.length;
      return scanner.pages.map(({ base64 }) => toJpegDataUri(base64));
    },
    removeImages() {
      scanner.imageCount = 0;
    },
  };
  return scanner;
}
