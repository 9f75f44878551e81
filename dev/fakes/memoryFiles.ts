import type { Files } from '@/services/files';

const AVAILABLE_BYTES = 8 * 1024 ** 3;

export interface MemoryFiles extends Files {
  /** Keyed by URI. */
  contents: Map<string, Uint8Array>;
  isDiskFull: boolean;
}

/** A second instance with another `rootUri` simulates the app's directory after an update. */
export function createMemoryFiles(rootUri = 'memory://app'): MemoryFiles {
  const contents = new Map<string, Uint8Array>();

  function readFile(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  const files: MemoryFiles = {
    contents,
    isDiskFull: false,
    getUri: (relativePath) => `${rootUri}/${relativePath}`,
    exists: (uri) => contents.has(uri),
    getSize: (uri) => readFile(uri).length,
    getAvailableBytes: () => (files.isDiskFull ? 0 : AVAILABLE_BYTES),
    readBytes: (uri, offset, length) => readFile(uri).slice(offset, offset + length),
    appendBytes(uri, bytes) {
      if (files.isDiskFull) throw new Error('No space left on device');
      const existingBytes = contents.get(uri) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      joinedBytes.set(existingBytes);
      joinedBytes.set(bytes, existingBytes.length);
      contents.set(uri, joinedBytes);
    },
    async move(sourceUri, targetUri) {
      contents.set(targetUri, readFile(sourceUri));
      contents.delete(sourceUri);
    },
    remove: (uri) => void contents.delete(uri),
    removeDirectory(directoryUri) {
      for (const uri of contents.keys()) {
        if (uri.startsWith(`${directoryUri}/`)) contents.delete(uri);
      }
    },
  };
  return files;
}
