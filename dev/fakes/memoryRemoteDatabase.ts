import type { CollectionName, VersionedRecord } from '@/domain/records/collections';
import type {
  PageQuery,
  PullCursor,
  RemoteDatabase,
  RemotePage,
  RemoteWrite,
  WriteResult,
} from '@/services/remoteDatabase';
import { hasPrecedence } from '@/store/records/versions';
import { parseRemoteRecord } from '@/store/sync/parseRemoteRecord';

/** UNRESPONSIVE holds writes and pages until the mode changes. FAILING ends them with an error. */
type ConnectionMode = 'CONNECTED' | 'UNRESPONSIVE' | 'FAILING';

interface ServerDocument {
  record: VersionedRecord;
  cursor: PullCursor;
}

/** The data that several clients share. It applies the policy of `firestore.rules`. */
class MemoryServer {
  readonly changeListeners = new Set<() => void>();
  private readonly collections = new Map<string, Map<string, ServerDocument>>();
  private readonly deletedUserIds = new Set<string>();
  private commitCount = 0;

  getRecords(userId: string, collectionName: CollectionName): VersionedRecord[] {
    return [...this.getCollection(userId, collectionName).values()].map(({ record }) => record);
  }

  /** Refuses every later write of `userId`, as a `deletedAccounts` marker does. */
  markAccountDeleted(userId: string): void {
    this.deletedUserIds.add(userId);
  }

  /** Writes without any check, as the Admin SDK does. */
  commit(userId: string, writes: RemoteWrite[]): void {
    const seconds = ++this.commitCount;
    for (const { collectionName, record } of writes) {
      const cursor = { seconds, nanoseconds: 0, id: record.id };
      this.getCollection(userId, collectionName).set(record.id, { record, cursor });
    }
    for (const listener of this.changeListeners) listener();
  }

  isAllowed(userId: string, { collectionName, record }: RemoteWrite): boolean {
    const parsed = parseRemoteRecord(collectionName, { id: record.id, data: { ...record } });
    if (this.deletedUserIds.has(userId) || !parsed || !haveSameFields(parsed, record)) return false;
    const current = this.getCollection(userId, collectionName).get(record.id)?.record;
    return !current || hasPrecedence(record, current) || haveSameFields(record, current);
  }

  readPage({ userId, collectionName, cursor, pageSize }: PageQuery): ServerDocument[] {
    return [...this.getCollection(userId, collectionName).values()]
      .filter((document) => !cursor || compareCursors(document.cursor, cursor) > 0)
      .sort((left, right) => compareCursors(left.cursor, right.cursor))
      .slice(0, pageSize);
  }

  private getCollection(userId: string, collectionName: CollectionName) {
    const path = `${userId}/${collectionName}`;
    const documents = this.collections.get(path) ?? new Map<string, ServerDocument>();
    this.collections.set(path, documents);
    return documents;
  }
}

function compareCursors(left: PullCursor, right: PullCursor): number {
  return left.seconds - right.seconds || Number(left.id > right.id) - Number(left.id < right.id);
}

function haveSameFields(left: object, right: object): boolean {
  const serializeRecord = (record: object) =>
    JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));
  return serializeRecord(left) === serializeRecord(right);
}

export interface MemoryRemoteDatabase extends RemoteDatabase {
  /** Pass it to `createMemoryRemoteDatabase` to connect a second phone. */
  readonly server: MemoryServer;
  setMode(mode: ConnectionMode): void;
}

export function createMemoryRemoteDatabase(server = new MemoryServer()): MemoryRemoteDatabase {
  let mode: ConnectionMode = 'CONNECTED';
  const heldWrites: (() => void)[] = [];
  const watchUpdates = new Set<() => void>();

  function applyWrites(userId: string, writes: RemoteWrite[]): WriteResult {
    if (mode === 'FAILING') return 'FAILED';
    if (!writes.every((write) => server.isAllowed(userId, write))) return 'REFUSED';
    server.commit(userId, writes);
    return 'WRITTEN';
  }

  return {
    server,

    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'UNRESPONSIVE') return;
      for (const applyHeldWrite of heldWrites.splice(0)) applyHeldWrite();
      for (const scheduleUpdate of watchUpdates) scheduleUpdate();
    },

    write: (userId, writes) =>
      new Promise((resolve) => {
        const settleWrite = () => resolve(applyWrites(userId, writes));
        if (mode === 'UNRESPONSIVE') heldWrites.push(settleWrite);
        else settleWrite();
      }),

    watchPage(pageQuery, observer) {
      let delivered: Set<ServerDocument> | undefined;

      function deliverPage(): void {
        if (!watchUpdates.has(scheduleUpdate) || mode === 'UNRESPONSIVE') return;
        if (mode === 'FAILING') {
          unwatch();
          observer.onError();
          return;
        }
        const documents = server.readPage(pageQuery);
        const changed = documents.filter((document) => !delivered?.has(document));
        if (delivered && changed.length === 0) return;
        delivered = new Set(documents);
        observer.onPage(toPage(pageQuery, documents, changed));
      }

      function scheduleUpdate(): void {
        void Promise.resolve().then(deliverPage);
      }

      function unwatch(): void {
        watchUpdates.delete(scheduleUpdate);
        server.changeListeners.delete(scheduleUpdate);
      }

      watchUpdates.add(scheduleUpdate);
      server.changeListeners.add(scheduleUpdate);
      scheduleUpdate();
      return unwatch;
    },

    // This connection has no backoff to reset.
    reconnect() {},
  };
}

function toPage(query: PageQuery, page: ServerDocument[], changed: ServerDocument[]): RemotePage {
  return {
    documents: changed.map(({ record }) => ({ id: record.id, data: { ...record } })),
    cursor: query.collectionName === 'user' ? null : (page.at(-1)?.cursor ?? null),
    hasMore: page.length === query.pageSize,
  };
}
