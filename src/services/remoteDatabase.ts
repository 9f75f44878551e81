import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';

import type { CollectionName, VersionedRecord } from '@/domain/records/collections';

/** The `syncedAt` and id of the last pulled document. A batch shares one `syncedAt`. */
export interface PullCursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface PageQuery {
  userId: string;
  collectionName: CollectionName;
  /** Null to start at the first document. */
  cursor: PullCursor | null;
  pageSize: number;
}

/** `data` is not validated. */
export interface RemoteDocument {
  id: string;
  data: Record<string, unknown>;
}

export interface RemotePage {
  /** The documents of the page that this watch has not delivered in their current version. */
  documents: RemoteDocument[];
  /** The end of the page. Null if the page is empty or the collection has a single document. */
  cursor: PullCursor | null;
  /** True if the page is full, so that later changes are on the next page. */
  hasMore: boolean;
}

export interface PageObserver {
  onPage(page: RemotePage): void;
  /** The watch has ended. */
  onError(): void;
}

export interface RemoteWrite {
  collectionName: CollectionName;
  record: VersionedRecord;
}

/** REFUSED: at least one record is stale, invalid or not permitted. FAILED: any other error. */
export type WriteResult = 'WRITTEN' | 'REFUSED' | 'FAILED';

export interface RemoteDatabase {
  /** Writes all records or none. Never rejects, and can stay pending on a weak connection. */
  write(userId: string, writes: RemoteWrite[]): Promise<WriteResult>;
  /**
   * Delivers a page as the server holds it, asynchronously, and again after each change to it.
   * Returns a function that ends the watch.
   */
  watchPage(pageQuery: PageQuery, observer: PageObserver): () => void;
  /** Connects now, without waiting for the SDK's own backoff of up to 90 seconds. */
  reconnect(): void;
}

const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/**
 * A cached snapshot can be incomplete and is skipped. Without this option, the server's
 * confirmation of it would raise no second event.
 */
const WATCH_OPTIONS = { includeMetadataChanges: true };

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  return {
    async write(userId, writes) {
      try {
        await commitRecords(firestore, userId, writes);
        return 'WRITTEN';
      } catch (error) {
        return REFUSAL_CODES.includes((error as FirestoreError).code) ? 'REFUSED' : 'FAILED';
      }
    },

    watchPage: (pageQuery, observer) =>
      pageQuery.collectionName === 'user'
        ? watchUserDocument(firestore, pageQuery.userId, observer)
        : watchCollectionPage(firestore, pageQuery, observer),

    reconnect() {
      // The SDK runs the two calls in order.
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    },
  };
}

/**
 * A transaction goes straight to the server. `writeBatch` would first apply the records to the
 * SDK's local view, where they hide the server's versions from a watch whose cursor moves on.
 */
function commitRecords(firestore: Firestore, userId: string, writes: RemoteWrite[]): Promise<void> {
  const syncedAt = serverTimestamp();
  return runTransaction(
    firestore,
    async (transaction) => {
      for (const { collectionName, record } of writes) {
        const path = collectionName === 'user' ? [] : [collectionName, record.id];
        transaction.set(doc(firestore, 'users', userId, ...path), { ...record, syncedAt });
      }
      // A server timestamp precedes its commit, so two phones could commit out of `syncedAt`
      // order and a cursor would skip a record. The rules refuse such a batch here.
      transaction.set(doc(firestore, 'users', userId, 'sync', 'lastBatch'), { syncedAt });
    },
    { maxAttempts: 1 },
  );
}

function toRemoteDocument(snapshot: DocumentSnapshot): RemoteDocument {
  const { syncedAt: _syncedAt, ...data } = snapshot.data() ?? {};
  return { id: snapshot.id, data };
}

function toCursor(snapshot: DocumentSnapshot): PullCursor {
  const { seconds, nanoseconds } = snapshot.get('syncedAt') as Timestamp;
  return { seconds, nanoseconds, id: snapshot.id };
}

function watchUserDocument(firestore: Firestore, userId: string, observer: PageObserver) {
  return onSnapshot(doc(firestore, 'users', userId), WATCH_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return;
      const documents = snapshot.exists() ? [toRemoteDocument(snapshot)] : [];
      observer.onPage({ documents, cursor: null, hasMore: false });
    },
    error: observer.onError,
  });
}

function watchCollectionPage(firestore: Firestore, pageQuery: PageQuery, observer: PageObserver) {
  const { userId, collectionName, cursor, pageSize } = pageQuery;
  const page = query(
    collection(firestore, 'users', userId, collectionName),
    // A range filter matches only its own type, so every result has a usable cursor.
    where('syncedAt', '>=', new Timestamp(0, 0)),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
    limit(pageSize),
  );
  const undeliveredIds = new Set<string>();

  return onSnapshot(page, WATCH_OPTIONS, {
    next(snapshot) {
      for (const change of snapshot.docChanges()) undeliveredIds.add(change.doc.id);
      if (snapshot.metadata.fromCache) return;

      const { docs } = snapshot;
      const documents = docs.filter(({ id }) => undeliveredIds.has(id)).map(toRemoteDocument);
      undeliveredIds.clear();
      const lastDocument = docs.at(-1);
      observer.onPage({
        documents,
        cursor: lastDocument ? toCursor(lastDocument) : null,
        hasMore: docs.length === pageSize,
      });
    },
    error: observer.onError,
  });
}
