import type { CollectionName } from '@/domain/records/collections';
import type { RemotePage } from '@/services/remoteDatabase';

import { recordsPulled } from '../records/actions';
import { connectionSlice } from './connectionSlice';
import { parseRemoteRecord } from './parseRemoteRecord';
import { getBackoffMs, REQUEST_TIMEOUT_MS } from './retryPolicy';
import type { SyncContext, SyncTask } from './types';

const PAGE_SIZE = 200;
/** A document record carries a thumbnail of up to 40 kB. */
const DOCUMENTS_PAGE_SIZE = 10;

/**
 * Watches the page of changes after the stored cursor, and moves on whenever that page is full.
 * The last page is never full, so its watch also delivers later changes from other phones.
 */
export function startPull(context: SyncContext, collectionName: CollectionName): SyncTask {
  const { store, services, userId } = context;
  const pageSize = collectionName === 'documents' ? DOCUMENTS_PAGE_SIZE : PAGE_SIZE;
  /** Undefined during a backoff. */
  let unwatch: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
    unwatch?.();
    unwatch = undefined;
  }

  function watchNextPage(): void {
    stop();
    const cursor = store.getState().pullProgress[collectionName]?.cursor ?? null;
    timer = setTimeout(handleTimeout, REQUEST_TIMEOUT_MS);
    unwatch = services.remoteDatabase.watchPage(
      { userId, collectionName, cursor, pageSize },
      { onPage: handlePage, onError: handleError },
    );
  }

  function handlePage({ documents, cursor, hasMore }: RemotePage): void {
    clearTimeout(timer);
    const records = documents.flatMap((item) => parseRemoteRecord(collectionName, item) ?? []);
    const invalidCount = documents.length - records.length;
    if (invalidCount > 0) {
      services.crashReporter.reportError(
        new Error(`Skipped ${invalidCount} invalid remote records in ${collectionName}`),
      );
    }
    store.dispatch(recordsPulled({ collectionName, records, cursor, hasMore }));
    // A subscriber of the store may have stopped this task.
    if (hasMore && unwatch) watchNextPage();
  }

  /** The watch stays open: it reconnects by itself, and a slow page still arrives. */
  function handleTimeout(): void {
    timer = setTimeout(handleTimeout, REQUEST_TIMEOUT_MS);
    store.dispatch(connectionSlice.actions.pullFailed(collectionName));
  }

  function handleError(): void {
    stop();
    const failureCount = store.getState().connection.pullFailureCounts[collectionName] ?? 0;
    timer = setTimeout(watchNextPage, getBackoffMs(failureCount + 1));
    store.dispatch(connectionSlice.actions.pullFailed(collectionName));
  }

  watchNextPage();
  return {
    retry() {
      if (!unwatch) watchNextPage();
    },
    stop,
  };
}
