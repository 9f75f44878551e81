import { getStringAsync } from 'expo-clipboard';

export interface Clipboard {
  /** Resolves to an empty string if the clipboard has no text or the user denies the paste. */
  readText(): Promise<string>;
}

export const deviceClipboard: Clipboard = { readText: () => getStringAsync() };
