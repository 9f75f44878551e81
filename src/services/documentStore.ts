export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

/** Remote storage for PDFs. A call rejects if it fails, times out or is aborted. */
export interface DocumentStore {
  /**
   * Resolves to the remote path once the whole file is stored. The content of a document never
   * changes, so a repeated call continues an interrupted one.
   */
  put(userId: string, documentId: string, localUri: string, signal: AbortSignal): Promise<string>;
  /**
   * Writes the file to `targetUri`, which must not exist. Resolves to false if the store holds
   * none or only a part of it. The caller removes what an unsuccessful call has written.
   */
  get(remotePath: string, targetUri: string, options: DownloadOptions): Promise<boolean>;
  /** Also removes an incomplete upload. Does nothing if the store holds no such file. */
  remove(remotePath: string): Promise<void>;
}

/** A tombstone has no `remotePath`, so the path of a file follows from its ids alone. */
export function getRemotePath(userId: string, documentId: string): string {
  return `users/${userId}/documents/${documentId}`;
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The transfer was aborted');
}
