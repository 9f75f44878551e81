import type { ImageEncoder } from '@/services/imageEncoder';

import samplePages from './samplePages.json';

/** Accepts the fake scanner's images, which are already as small as a thumbnail. */
export function createFakeImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(uri) {
      const image = Object.values(samplePages).find(({ base64 }) => uri.endsWith(base64));
      if (!image) throw new Error('uri is not an image of samplePages.json');
      return image;
    },
  };
}
