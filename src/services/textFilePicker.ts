import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface TextFilePicker {
  /** A file over `maxByteCount` is not read. Rejects if the file can't be copied or read. */
  pickFile(maxByteCount: number): Promise<Uint8Array | 'CANCELLED' | 'TOO_LARGE'>;
}

export const deviceTextFilePicker: TextFilePicker = {
  async pickFile(maxByteCount) {
    // No type filter: Android providers report CSV files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return 'CANCELLED';

    const cachedCopy = new File(assets[0].uri);
    try {
      return cachedCopy.size > maxByteCount ? 'TOO_LARGE' : await cachedCopy.bytes();
    } finally {
      cachedCopy.delete();
    }
  },
};
