import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/types';

import { startFileSync } from './documents/fileSync';
import { openPersistedStore } from './persistence/persistedStore';
import { createAccountStorage, NewerFormatError } from './persistence/storedFormat';
import { connectionSlice } from './sync/connectionSlice';
import { startSyncEngine } from './sync/syncEngine';
import type { SyncTask } from './sync/types';
import { refreshToday } from './todaySlice';
import type { AppStore } from './types';

/** The store of one signed-in account, with its storage and sync. */
export interface AccountSession {
  store: AppStore;
  startSync(): void;
  stopSync(): void;
  /** Stops sync and writes what is unsaved. The records stay on the phone. */
  close(): Promise<void>;
  /** Closes the session and removes the account's keys. Can be called again after a rejection. */
  erase(): Promise<void>;
}

/** An open or an erase. It resolves to the session that it left open, if any. */
type Operation = Promise<AccountSession | undefined>;

const lastOperations = new WeakMap<KeyValueStorage, Map<string, Operation>>();

/** Runs `operation` once the account's previous session is closed, so its keys have one writer. */
function runExclusively<Result extends AccountSession | undefined>(
  userId: string,
  storage: KeyValueStorage,
  operation: () => Promise<Result>,
): Promise<Result> {
  const operationByUserId = lastOperations.get(storage) ?? new Map<string, Operation>();
  lastOperations.set(storage, operationByUserId);

  const previous = operationByUserId.get(userId) ?? Promise.resolve(undefined);
  const result = previous.then((session) => session?.close()).then(operation);
  operationByUserId.set(
    userId,
    result.catch(() => undefined),
  );
  return result;
}

/** Rejects, without writing, if the stored state is unreadable or has a newer format. */
export function openAccountSession(userId: string, services: Services): Promise<AccountSession> {
  return runExclusively(userId, services.storage, () => createSession(userId, services));
}

/**
 * Like `openAccountSession`, but erases a stored state that is still unreadable, so that the first
 * pull runs again. It erases neither the account's files nor a state with a newer format.
 */
export function recoverAccountSession(userId: string, services: Services): Promise<AccountSession> {
  return runExclusively(userId, services.storage, async () => {
    try {
      return await createSession(userId, services);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      await createAccountStorage(services.storage, userId).erase();
      return createSession(userId, services);
    }
  });
}

async function createSession(userId: string, services: Services): Promise<AccountSession> {
  let syncTasks: SyncTask[] = [];
  let isClosed = false;

  const retrySync = () => syncTasks.forEach((task) => task.retry());
  const { store, close: closeStore } = await openPersistedStore({ services, userId, retrySync });
  store.dispatch(refreshToday());
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
    store.dispatch(connectionSlice.actions.networkReported(isOnline));
  });

  function startSync(): void {
    if (isClosed || syncTasks.length > 0) return;
    const context = { store, services, userId };
    syncTasks = [startSyncEngine(context), startFileSync(context)];
  }

  function stopSync(): void {
    for (const task of syncTasks) task.stop();
    syncTasks = [];
  }

  function close(): Promise<void> {
    isClosed = true;
    stopSync();
    unsubscribeFromNetwork();
    return closeStore();
  }

  async function erase(): Promise<void> {
    void close();
    await runExclusively(userId, services.storage, async () => {
      await createAccountStorage(services.storage, userId).erase();
      return undefined;
    });
  }

  return { store, startSync, stopSync, close, erase };
}
