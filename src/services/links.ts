import { openSettings, openURL } from 'expo-linking';

export interface Links {
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

export const deviceLinks: Links = { openUrl: openURL, openSettings };
