import type { AppShortcuts, CrossingShortcut, ShortcutListener } from '@/services/appShortcuts';

export interface FakeAppShortcuts extends AppShortcuts {
  shortcut: CrossingShortcut | null;
  /** Before the app subscribes, this is the press that launches it. */
  pressShortcut: ShortcutListener;
}

export function createFakeAppShortcuts(): FakeAppShortcuts {
  const listeners = new Set<ShortcutListener>();
  let launchUse: Parameters<ShortcutListener>[0] | null = null;

  const appShortcuts: FakeAppShortcuts = {
    shortcut: null,
    async setShortcut(shortcut) {
      appShortcuts.shortcut = shortcut;
    },
    subscribe(listener) {
      listeners.add(listener);
      if (launchUse) listener(launchUse);
      launchUse = null;
      return () => listeners.delete(listener);
    },
    pressShortcut(use) {
      if (listeners.size === 0) launchUse = use;
      for (const listener of listeners) listener(use);
    },
  };
  return appShortcuts;
}
