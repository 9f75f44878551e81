import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

/** A share rejects if the file can't be written or the sheet can't be opened. */
export interface ShareSheet {
  /** `fileName` must be free of path separators. */
  sharePdf(uri: string, fileName: string): Promise<void>;
  shareCsv(text: string, fileName: string): Promise<void>;
  /** Removes the copy that the last share left in the cache. */
  removeSharedFile(): void;
}

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

function removeSharedFile(): void {
  deviceFiles.removeDirectory(getSharedDirectory().uri);
}

/**
 * The receiving app shows the shared file's own name, so a named copy is shared. That app may
 * still be reading it when the sheet closes, so it is removed at the next share.
 */
function createSharedFile(fileName: string): File {
  removeSharedFile();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, fileName);
}

export const deviceShareSheet: ShareSheet = {
  async sharePdf(uri, fileName) {
    const file = createSharedFile(fileName);
    await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(text, fileName) {
    const file = createSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  removeSharedFile,
};
