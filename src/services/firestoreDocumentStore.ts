import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDocFromServer,
  setDoc,
  type Firestore,
} from 'firebase/firestore';

import {
  getRemotePath,
  throwIfAborted,
  type DocumentStore,
  type DownloadOptions,
} from './documentStore';
import type { Files } from './files';
import { withTimeout } from './withTimeout';

/**
 * Part of the stored format. It is well below Firestore's limit of 1 MiB, because a record's write
 * waits behind a chunk's on the SDK's single stream.
 */
export const CHUNK_SIZE_BYTES = 250_000;

const REQUEST_TIMEOUT_MS = 60_000;

/** Without a connection, a Firestore write stays pending instead of rejecting. */
const limitRequest = <Result>(request: Promise<Result>) => withTimeout(request, REQUEST_TIMEOUT_MS);

/**
 * Stores a file as `{remotePath}/chunks/0`, `1` and so on. The last chunk, which can be empty, is
 * the only one shorter than `CHUNK_SIZE_BYTES`. Chunks are written in order and removed in reverse
 * order, so their count identifies the ones that exist.
 */
export class FirestoreDocumentStore implements DocumentStore {
  constructor(
    private readonly firestore: Firestore,
    private readonly files: Files,
  ) {}

  async put(userId: string, documentId: string, localUri: string, signal: AbortSignal) {
    const remotePath = getRemotePath(userId, documentId);
    const chunkCount = Math.floor(this.files.getSize(localUri) / CHUNK_SIZE_BYTES) + 1;
    for (let index = await this.countChunks(remotePath); index < chunkCount; index++) {
      throwIfAborted(signal);
      const bytes = this.files.readBytes(localUri, index * CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES);
      const chunk = { data: Bytes.fromUint8Array(bytes) };
      await limitRequest(setDoc(this.getChunkReference(remotePath, index), chunk));
    }
    return remotePath;
  }

  async get(remotePath: string, targetUri: string, { signal, onProgress }: DownloadOptions) {
    for (let index = 0; ; index++) {
      const chunk = await limitRequest(getDocFromServer(this.getChunkReference(remotePath, index)));
      throwIfAborted(signal);
      if (!chunk.exists()) return false;

      const bytes = (chunk.get('data') as Bytes).toUint8Array();
      this.files.appendBytes(targetUri, bytes);
      onProgress(index * CHUNK_SIZE_BYTES + bytes.length);
      if (bytes.length < CHUNK_SIZE_BYTES) return true;
    }
  }

  async remove(remotePath: string) {
    for (let index = (await this.countChunks(remotePath)) - 1; index >= 0; index--) {
      await limitRequest(deleteDoc(this.getChunkReference(remotePath, index)));
    }
  }

  private getChunkReference(remotePath: string, index: number) {
    return doc(this.firestore, remotePath, 'chunks', String(index));
  }

  private async countChunks(remotePath: string): Promise<number> {
    const chunks = collection(this.firestore, remotePath, 'chunks');
    return (await limitRequest(getCountFromServer(chunks))).data().count;
  }
}
