import type { Services } from '@/services/types';

import type { AppStore } from '../types';

export interface SyncContext {
  store: AppStore;
  services: Services;
  userId: string;
}

export interface SyncTask {
  /** Ends the current backoff, if there is one. */
  retry(): void;
  /** After this call the task dispatches nothing. */
  stop(): void;
}
