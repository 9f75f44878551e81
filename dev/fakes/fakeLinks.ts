import type { Links } from '@/services/links';

export interface FakeLinks extends Links {
  openedUrls: string[];
  openSettingsCount: number;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    openSettingsCount: 0,
    openUrl(url) {
      links.openedUrls.push(url);
      return Promise.resolve();
    },
    openSettings() {
      links.openSettingsCount += 1;
      return Promise.resolve();
    },
  };
  return links;
}
