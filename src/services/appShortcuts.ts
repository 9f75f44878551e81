import * as QuickActions from 'expo-quick-actions';

import type { CrossingDirection } from '@/domain/records/crossing';

import { asyncStorage } from './keyValueStorage';

export interface CrossingShortcut {
  direction: CrossingDirection;
  title: string;
}

/** The item in the menu of a long press on the app icon. */
export interface AppShortcuts {
  /** Null removes the item. */
  setShortcut(shortcut: CrossingShortcut | null): Promise<void>;
  /** Reports each use once. The first subscriber also gets the use that launched the app. */
  subscribe(listener: (direction: CrossingDirection) => void): () => void;
}

const LAST_LAUNCH_KEY = 'lastShortcutLaunch';

/** After a longer wait, such as for a sign-in, the current time is not the crossing's time. */
const LAUNCH_EXPIRY_MS = 60_000;

const ICONS = { EXIT_CANADA: 'symbol:arrow.up.right', ENTER_CANADA: 'symbol:house' } as const;

const launchedAt = Date.now();
let launchAction = QuickActions.initial;

/**
 * Android repeats the launch intent when it restores the app from Recents. `offeredAt` differs for
 * each `setShortcut` call, so the stored value identifies a repeat.
 */
async function takeLaunchAction(): Promise<QuickActions.Action | undefined> {
  const action = launchAction;
  launchAction = undefined;
  if (!action) return undefined;

  const offeredAt = String(action.params?.offeredAt);
  if ((await asyncStorage.getItem(LAST_LAUNCH_KEY)) === offeredAt) return undefined;
  await asyncStorage.setItem(LAST_LAUNCH_KEY, offeredAt);
  return Date.now() - launchedAt < LAUNCH_EXPIRY_MS ? action : undefined;
}

export const deviceAppShortcuts: AppShortcuts = {
  setShortcut(shortcut) {
    if (!shortcut) return QuickActions.setItems([]);
    const { direction, title } = shortcut;
    const params = { direction, offeredAt: String(Date.now()) };
    return QuickActions.setItems([{ id: 'crossing', title, icon: ICONS[direction], params }]);
  },

  subscribe(listener) {
    function reportAction(action: QuickActions.Action | undefined) {
      const direction = action?.params?.direction;
      if (direction === 'EXIT_CANADA' || direction === 'ENTER_CANADA') listener(direction);
    }
    void takeLaunchAction().then(reportAction);
    const subscription = QuickActions.addListener(reportAction);
    return () => subscription.remove();
  },
};
