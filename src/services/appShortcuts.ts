import * as QuickActions from 'expo-quick-actions';

import type { CrossingDirection } from '@/domain/records/crossing';

import { asyncStorage } from './keyValueStorage';

export interface CrossingShortcut {
  direction: CrossingDirection;
  title: string;
}

/** EXPIRED: the use waited so long, such as for a sign-in, that now is not the crossing's time. */
export type ShortcutListener = (use: CrossingDirection | 'EXPIRED') => void;

/** The item in the menu of a long press on the app icon. */
export interface AppShortcuts {
  /** Null removes the item. */
  setShortcut(shortcut: CrossingShortcut | null): Promise<void>;
  /** Reports each use once, including one made before `listener` subscribed. */
  subscribe(listener: ShortcutListener): () => void;
}

const LAST_USE_KEY = 'lastShortcutUse';
const USE_EXPIRY_MS = 60_000;

const ICONS = { EXIT_CANADA: 'symbol:arrow.up.right', ENTER_CANADA: 'symbol:house' } as const;

/**
 * Android repeats the launch intent when it restores the app from Recents. `offeredAt` differs for
 * each offer, so the stored value identifies a repeat. A storage error must not lose a crossing.
 */
async function isRepeatedUse({ params }: QuickActions.Action): Promise<boolean> {
  const offeredAt = String(params?.offeredAt);
  try {
    if ((await asyncStorage.getItem(LAST_USE_KEY)) === offeredAt) return true;
    await asyncStorage.setItem(LAST_USE_KEY, offeredAt);
    return false;
  } catch {
    return false;
  }
}

/** Listens from the start: on Android, the process outlives its screens and their subscriber. */
export function createAppShortcuts(): AppShortcuts {
  let currentShortcut: CrossingShortcut | null = null;
  let currentListener: ShortcutListener | undefined;
  let pendingUse = QuickActions.initial && { action: QuickActions.initial, usedAt: Date.now() };

  function setShortcut(shortcut: CrossingShortcut | null): Promise<void> {
    currentShortcut = shortcut;
    if (!shortcut) return QuickActions.setItems([]);
    const { direction, title } = shortcut;
    const params = { direction, offeredAt: String(Date.now()) };
    return QuickActions.setItems([{ id: 'crossing', title, icon: ICONS[direction], params }]);
  }

  async function reportPendingUse(): Promise<void> {
    if (!pendingUse || !currentListener) return;
    const { action, usedAt } = pendingUse;
    const listener = currentListener;
    pendingUse = undefined;
    if (await isRepeatedUse(action)) return;

    // A new offer, so that the next real use is not taken for a repeat of this one.
    void setShortcut(currentShortcut);
    const isExpired = Date.now() - usedAt >= USE_EXPIRY_MS;
    listener(isExpired ? 'EXPIRED' : (action.params?.direction as CrossingDirection));
  }

  QuickActions.addListener((action) => {
    pendingUse = { action, usedAt: Date.now() };
    void reportPendingUse();
  });

  return {
    setShortcut,
    subscribe(listener) {
      currentListener = listener;
      void reportPendingUse();
      return () => (currentListener = undefined);
    },
  };
}
