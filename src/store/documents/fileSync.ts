import { selectIsOnline } from '../sync/connectionSlice';
import { getBackoffMs } from '../sync/retryPolicy';
import type { SyncContext, SyncTask } from '../sync/types';
import { removeDeletedPdfs } from './localFiles';
import { getAccountPaths } from './paths';
import { listTransfers, runTransfer } from './transfers';

/**
 * Keeps the local and remote PDFs consistent with the document records. Transfers run one at a
 * time, in rounds. A round starts when a document or the connection changes, when a backoff ends,
 * and on `retry`.
 */
export function startFileSync(context: SyncContext): SyncTask {
  const { store, services, userId } = context;
  let { documents } = store.getState().records;
  let isOnline = selectIsOnline(store.getState());
  let abortController = new AbortController();
  let failedRoundCount = 0;
  let isRunning = false;
  let isRoundRequested = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** A failed transfer does not hold back the others. */
  async function runRound(signal: AbortSignal): Promise<void> {
    let hasFailure = false;
    for (const transfer of listTransfers(context)) {
      try {
        await runTransfer(context, transfer, signal);
      } catch {
        hasFailure = true;
      }
      if (signal.aborted) return;
    }
    failedRoundCount = hasFailure ? failedRoundCount + 1 : 0;
    if (hasFailure) timer = setTimeout(requestRound, getBackoffMs(failedRoundCount));
  }

  async function runRounds(): Promise<void> {
    isRunning = true;
    while (isRoundRequested) {
      isRoundRequested = false;
      clearTimeout(timer);
      abortController = new AbortController();
      await runRound(abortController.signal);
    }
    isRunning = false;
  }

  function requestRound(): void {
    if (!isOnline) return;
    isRoundRequested = true;
    if (!isRunning) void runRounds();
  }

  function cancelRounds(): void {
    isRoundRequested = false;
    clearTimeout(timer);
    abortController.abort();
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (state.records.documents === documents && selectIsOnline(state) === isOnline) return;
    documents = state.records.documents;
    isOnline = selectIsOnline(state);
    removeDeletedPdfs(context);
    if (isOnline) requestRound();
    else cancelRounds();
  });

  services.files.removeDirectory(services.files.getUri(getAccountPaths(userId).temporaryDirectory));
  removeDeletedPdfs(context);
  requestRound();

  return {
    retry: requestRound,
    stop() {
      unsubscribe();
      cancelRounds();
    },
  };
}
