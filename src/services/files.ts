import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** The app's private files. A write creates missing directories and throws if the disk is full. */
export interface Files {
  /** The result must not be stored: the app's directory moves when the app is updated. */
  getUri(relativePath: string): string;
  exists(uri: string): boolean;
  getSize(uri: string): number;
  getAvailableBytes(): number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Uint8Array;
  /** Creates the file if it does not exist. */
  appendBytes(uri: string, bytes: Uint8Array): void;
  /** Replaces a file at `targetUri`. */
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(uri: string): void;
  /** Does nothing if the directory does not exist. */
  removeDirectory(uri: string): void;
}

function removeIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
  getUri: (relativePath) => Paths.join(Paths.document, relativePath),
  exists: (uri) => new File(uri).exists,
  getSize: (uri) => new File(uri).size,
  getAvailableBytes: () => Paths.availableDiskSpace,

  readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  appendBytes(uri, bytes) {
    const file = new File(uri);
    if (!file.exists) file.create({ intermediates: true });
    file.write(bytes, { append: true });
  },

  async move(sourceUri, targetUri) {
    const target = new File(targetUri);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(target, { overwrite: true });
  },

  remove: (uri) => removeIfExists(new File(uri)),
  removeDirectory: (uri) => removeIfExists(new Directory(uri)),
};
