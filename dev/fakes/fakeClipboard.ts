import type { Clipboard } from '@/services/clipboard';

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = { text: '', readText: async () => clipboard.text };
  return clipboard;
}
