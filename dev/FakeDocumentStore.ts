import {
  getRemotePath,
  throwIfAborted,
  type DocumentStore,
  type DownloadOptions,
} from '@/services/documentStore';
import type { Files } from '@/services/files';

/**
 * Keeps each uploaded file in the account's local directory, so deleting the account removes it,
 * as the Cloud Function does on the server. Two simulated phones share one `remoteFiles`.
 */
export class FakeDocumentStore implements DocumentStore {
  /** The duration of each call. A download reports half of the file before it waits. */
  delayMs = 0;
  shouldFail = false;

  constructor(
    private readonly files: Files,
    private readonly remoteFiles: Files = files,
  ) {}

  async put(userId: string, documentId: string, localUri: string, signal: AbortSignal) {
    const bytes = this.files.readBytes(localUri, 0, this.files.getSize(localUri));
    await this.simulateRequest();
    throwIfAborted(signal);
    const remotePath = getRemotePath(userId, documentId);
    if (!this.has(remotePath)) this.remoteFiles.appendBytes(this.getUri(remotePath), bytes);
    return remotePath;
  }

  async get(remotePath: string, targetUri: string, { signal, onProgress }: DownloadOptions) {
    const uri = this.getUri(remotePath);
    if (this.has(remotePath)) onProgress(Math.floor(this.remoteFiles.getSize(uri) / 2));
    await this.simulateRequest();
    throwIfAborted(signal);
    if (!this.has(remotePath)) return false;

    const bytes = this.remoteFiles.readBytes(uri, 0, this.remoteFiles.getSize(uri));
    this.files.appendBytes(targetUri, bytes);
    onProgress(bytes.length);
    return true;
  }

  async remove(remotePath: string) {
    await this.simulateRequest();
    this.remoteFiles.remove(this.getUri(remotePath));
  }

  has(remotePath: string): boolean {
    return this.remoteFiles.exists(this.getUri(remotePath));
  }

  private getUri(remotePath: string): string {
    return this.remoteFiles.getUri(`${remotePath}.remote`);
  }

  private async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.shouldFail) throw new Error('FakeDocumentStore.shouldFail is set');
  }
}
