import { COLLECTION_NAMES } from '@/domain/records/collections';

import { startPull } from './pull';
import { startPush } from './push';
import { selectFirstPullStatus, selectSyncStatus } from './selectors';
import type { SyncContext, SyncTask } from './types';

/** Runs the push and pull tasks while the phone is online, so being offline is never a failure. */
export function startSyncEngine(context: SyncContext): SyncTask {
  const { store, services } = context;
  let tasks: SyncTask[] = [];
  let wasOnline: boolean | undefined;

  function stopTasks(): void {
    for (const task of tasks) task.stop();
    tasks = [];
  }

  const unsubscribe = services.network.subscribe((isOnline) => {
    if (isOnline === wasOnline) return;
    if (wasOnline === false) services.remoteDatabase.reconnect();
    wasOnline = isOnline;
    stopTasks();
    if (isOnline) {
      tasks = [...COLLECTION_NAMES.map((name) => startPull(context, name)), startPush(context)];
    }
  });

  return {
    retry() {
      const state = store.getState();
      const hasFailure = [selectSyncStatus(state).kind, selectFirstPullStatus(state)].includes(
        'FAILED',
      );
      if (hasFailure) services.remoteDatabase.reconnect();
      for (const task of tasks) task.retry();
    },
    stop() {
      unsubscribe();
      stopTasks();
    },
  };
}
