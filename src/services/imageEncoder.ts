import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { JpegImage, JpegOptions } from '@/domain/documents/scan';

export interface ImageEncoder {
  /** Never enlarges the image, and leaves no file behind. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<JpegImage>;
}

export const deviceImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxSidePixels, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const scale = Math.min(1, maxSidePixels / Math.max(original.width, original.height));
    const resized = await context
      .resize({ width: Math.round(original.width * scale) })
      .renderAsync();

    try {
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(saved.uri);
      const base64 = await file.base64();
      file.delete();
      return { base64, width: saved.width, height: saved.height };
    } finally {
      // The bitmaps are native memory, which would otherwise wait for the garbage collector.
      for (const sharedObject of [resized, original, context]) sharedObject.release();
    }
  },
};
