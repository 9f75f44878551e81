import type {
  Action,
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkExtra {
  services: Services;
  userId: string;
  /** Writes the current state to the phone. Resolves to false if the write failed. */
  writeState(): Promise<boolean>;
  /** Ends every sync backoff. Does nothing while sync is stopped or the phone is offline. */
  retrySync(): void;
}

/** The overload of `dispatch` that the listener middleware adds for `addListener`. */
type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
