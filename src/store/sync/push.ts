import { addListener } from '@reduxjs/toolkit';

import type { RemoteWrite, WriteResult } from '@/services/remoteDatabase';

import { pushSettled, recordsSaved } from '../records/actions';
import {
  isStillUnsynced,
  listUnsyncedWrites,
  splitIntoBatches,
  toVersionReference,
} from './pushBatches';
import { FAILURE_THRESHOLD, getBackoffMs, REQUEST_TIMEOUT_MS } from './retryPolicy';
import type { SyncContext, SyncTask } from './types';

/** Limits the requests of one round when the server refuses every record. */
const MAX_ROUND_REFUSAL_COUNT = 10;

function getVersionKey({ collectionName, record }: RemoteWrite): string {
  return `${collectionName}/${record.id}/${record.updatedAt}`;
}

/**
 * Pushes unsynced records in rounds. A round starts when a record is saved, when a backoff ends,
 * and on `retry`. Rounds never overlap.
 */
export function startPush({ store, services, userId }: SyncContext): SyncTask {
  /** The versions that the last round left unsynced, with their number of failed rounds. */
  let failureCounts = new Map<string, number>();
  const refusedKeys = new Set<string>();
  let failedRoundCount = 0;
  let isPushing = false;
  let isRoundRequested = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const filterUnsyncedWrites = (writes: RemoteWrite[]) =>
    writes.filter((write) => isStillUnsynced(store.getState().records, write));

  /** A batch that timed out can still commit. The server accepts the same version twice. */
  async function sendBatch(batch: RemoteWrite[]): Promise<WriteResult> {
    const timeout = new Promise<WriteResult>((resolve) => {
      timer = setTimeout(() => resolve('FAILED'), REQUEST_TIMEOUT_MS);
    });
    const result = await Promise.race([services.remoteDatabase.write(userId, batch), timeout]);
    clearTimeout(timer);
    return result;
  }

  /** One refused record rejects its whole batch, so a refused batch is retried in halves. */
  async function pushWrites(writes: RemoteWrite[]): Promise<void> {
    const wasRefused = (write: RemoteWrite) => refusedKeys.has(getVersionKey(write));
    const batches = [
      ...splitIntoBatches(writes.filter((write) => !wasRefused(write))),
      ...splitIntoBatches(writes.filter(wasRefused)),
    ];
    let refusalCount = 0;

    while (batches.length > 0 && refusalCount < MAX_ROUND_REFUSAL_COUNT && !isStopped) {
      const batch = filterUnsyncedWrites(batches.shift() ?? []);
      if (batch.length === 0) continue;
      const result = await sendBatch(batch);
      if (isStopped || result === 'FAILED') return;

      if (result === 'WRITTEN') {
        const versions = batch.map(toVersionReference);
        store.dispatch(pushSettled({ versions, syncState: 'SYNCED' }));
      } else if (batch.length > 1) {
        const middle = Math.ceil(batch.length / 2);
        batches.unshift(batch.slice(0, middle), batch.slice(middle));
      } else {
        for (const write of batch) refusedKeys.add(getVersionKey(write));
        refusalCount++;
      }
    }
  }

  function countFailures(failedWrites: RemoteWrite[]): void {
    const keys = failedWrites.map(getVersionKey);
    failureCounts = new Map(keys.map((key) => [key, (failureCounts.get(key) ?? 0) + 1]));
    const versions = failedWrites
      .filter((write) => (failureCounts.get(getVersionKey(write)) ?? 0) >= FAILURE_THRESHOLD)
      .map(toVersionReference);
    if (versions.length > 0) store.dispatch(pushSettled({ versions, syncState: 'FAILED' }));
  }

  async function runRounds(): Promise<void> {
    while (isRoundRequested && !isStopped) {
      isRoundRequested = false;
      clearTimeout(timer);
      const writes = listUnsyncedWrites(store.getState().records);
      await pushWrites(writes);
      if (isStopped) return;

      const failedWrites = filterUnsyncedWrites(writes);
      failedRoundCount = failedWrites.length > 0 ? failedRoundCount + 1 : 0;
      if (failedRoundCount > 0) timer = setTimeout(requestRound, getBackoffMs(failedRoundCount));
      countFailures(failedWrites);
    }
    isPushing = false;
  }

  function requestRound(): void {
    isRoundRequested = true;
    if (isPushing) return;
    isPushing = true;
    // Deferred, so that the dispatch of a save returns before any work for the network.
    void Promise.resolve().then(runRounds);
  }

  const unsubscribe = store.dispatch(
    addListener({ actionCreator: recordsSaved, effect: requestRound }),
  );
  requestRound();

  return {
    retry: requestRound,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
