import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { rootReducer } from '../rootReducer';
import type { AppStore, RootState, ThunkExtra } from '../types';
import { persistenceSlice } from './persistenceSlice';
import {
  createAccountStorage,
  FORMAT_VERSION,
  readStoredState,
  STORED_SLICES,
  toSnapshot,
  type StoredState,
} from './storedFormat';
import { createWriteQueue } from './writeQueue';

interface PersistedStore {
  store: AppStore;
  /** Writes what is unsaved. Every later write is refused. */
  close(): Promise<void>;
}

/**
 * redux-persist overwrites stored data with the initial state when its own read fails or times
 * out. The state is therefore read first, and redux-persist starts only after a successful read.
 */
export async function openPersistedStore(
  extra: Omit<ThunkExtra, 'writeState'>,
): Promise<PersistedStore> {
  const accountStorage = createAccountStorage(extra.services.storage, extra.userId);
  const restoredState = await readStoredState(accountStorage);

  let stagedState: StoredState | undefined;
  let closing: Promise<unknown> | undefined;

  const requestWrite = createWriteQueue(async () => {
    let isWritten = true;
    try {
      if (stagedState) await accountStorage.write(toSnapshot(stagedState));
    } catch {
      isWritten = false;
    }
    store.dispatch(persistenceSlice.actions.writeSettled({ isWritten }));
    return isWritten;
  });

  async function stageState(_key: string, state: StoredState): Promise<void> {
    if (closing) return;
    // redux-persist mutates the object that it passes.
    stagedState = { ...state };
    await requestWrite();
  }

  /** `flush` stages synchronously, but its promise does not report a failure or retry one. */
  function writeState(): Promise<boolean> {
    if (closing) return Promise.resolve(false);
    void persistor.flush();
    return requestWrite();
  }

  const reducer = persistReducer<RootState>(
    {
      key: extra.userId,
      version: FORMAT_VERSION,
      whitelist: [...STORED_SLICES],
      timeout: 0,
      serialize: false,
      // A collection or preference that the stored state lacks gets its initial value.
      stateReconciler: autoMergeLevel2,
      getStoredState: async () => restoredState,
      storage: {
        getItem: async () => restoredState,
        setItem: stageState,
        removeItem: () => accountStorage.erase(),
      },
    },
    rootReducer,
  );

  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...extra, writeState } satisfies ThunkExtra },
        // Both development checks visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const startingPersistor = persistStore(store, null, () => resolve(startingPersistor));
  });

  return {
    store,
    async close() {
      closing ??= writeState();
      persistor.pause();
      await closing;
    },
  };
}
