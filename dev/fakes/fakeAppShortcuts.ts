import type { CrossingDirection } from '@/domain/records/crossing';
import type { AppShortcuts, CrossingShortcut } from '@/services/appShortcuts';

export interface FakeAppShortcuts extends AppShortcuts {
  shortcut: CrossingShortcut | null;
  /** Before the app subscribes, this is the press that launches it. */
  pressShortcut(direction: CrossingDirection): void;
}

export function createFakeAppShortcuts(): FakeAppShortcuts {
  const listeners = new Set<(direction: CrossingDirection) => void>();
  let launchDirection: CrossingDirection | null = null;

  const appShortcuts: FakeAppShortcuts = {
    shortcut: null,
    async setShortcut(shortcut) {
      appShortcuts.shortcut = shortcut;
    },
    subscribe(listener) {
      listeners.add(listener);
      if (launchDirection) listener(launchDirection);
      launchDirection = null;
      return () => listeners.delete(listener);
    },
    pressShortcut(direction) {
      if (listeners.size === 0) launchDirection = direction;
      for (const listener of listeners) listener(direction);
    },
  };
  return appShortcuts;
}
