import { useState } from 'react';

import type { ScannedDocument } from '@/domain/records/scannedDocument';
import type { DownloadResult } from '@/store/documents/downloadDocument';

import { DownloadProgress } from './DownloadProgress';
import { ProblemMessage } from './ProblemMessage';

interface DocumentDownloadProps {
  document: ScannedDocument;
  onDownloaded: () => void;
}

export function DocumentDownload({ document, onDownloaded }: DocumentDownloadProps) {
  const [failure, setFailure] = useState<Exclude<DownloadResult, 'DOWNLOADED'> | null>(null);
  if (failure) return <ProblemMessage problem={failure} onRetry={() => setFailure(null)} />;
  return (
    <DownloadProgress
      document={document}
      onSettled={(result) => (result === 'DOWNLOADED' ? onDownloaded() : setFailure(result))}
    />
  );
}
