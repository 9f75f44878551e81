import type { TextFilePicker } from '@/services/textFilePicker';

export interface FakeTextFilePicker extends TextFilePicker {
  /** The file that the user picks. A string is encoded as UTF-8, and null cancels the picker. */
  content: string | Uint8Array | null;
  shouldFail: boolean;
}

const SAMPLE_FILE = `Left,Returned,Country,Reason
2025-05-02,2025-05-06,United States,Family
2025-08-11,2025-08-25,Mexico,Tourism
2025-10-03,,United States,Business`;

export function createFakeTextFilePicker(): FakeTextFilePicker {
  const picker: FakeTextFilePicker = {
    content: SAMPLE_FILE,
    shouldFail: false,
    async pickFile(maxByteCount) {
      const { content, shouldFail } = picker;
      if (shouldFail) throw new Error('The picked file could not be read');
      if (content === null) return 'CANCELLED';
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return bytes.length > maxByteCount ? 'TOO_LARGE' : bytes;
    },
  };
  return picker;
}
