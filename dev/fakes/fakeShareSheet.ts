import type { ShareSheet } from '@/services/shareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedPdfs: { uri: string; fileName: string }[];
  sharedCsvFiles: { text: string; fileName: string }[];
  /** True while the real share sheet would hold a copy in the cache. */
  hasSharedFile: boolean;
  shouldFail: boolean;
}

export function createFakeShareSheet(): FakeShareSheet {
  function recordShare<Share>(shares: Share[], share: Share): Promise<void> {
    if (shareSheet.shouldFail) return Promise.reject(new Error('The share sheet failed to open'));
    shares.push(share);
    shareSheet.hasSharedFile = true;
    return Promise.resolve();
  }

  const shareSheet: FakeShareSheet = {
    sharedPdfs: [],
    sharedCsvFiles: [],
    hasSharedFile: false,
    shouldFail: false,
    sharePdf: (uri, fileName) => recordShare(shareSheet.sharedPdfs, { uri, fileName }),
    shareCsv: (text, fileName) => recordShare(shareSheet.sharedCsvFiles, { text, fileName }),
    removeSharedFile() {
      shareSheet.hasSharedFile = false;
    },
  };
  return shareSheet;
}
