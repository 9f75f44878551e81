import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateMessage } from '@/components/StateMessage';
import type { ScannedDocument } from '@/domain/records/scannedDocument';
import { downloadDocument, type DownloadResult } from '@/store/documents/downloadDocument';
import { useAppDispatch } from '@/store/hooks';
import { radii, spacing, useAppTheme } from '@/theme';

interface DownloadProgressProps {
  document: ScannedDocument;
  onSettled: (result: DownloadResult) => void;
}

/** Runs the download for as long as it is mounted. */
export function DownloadProgress({ document, onSettled }: DownloadProgressProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const [byteCount, setByteCount] = useState(0);
  const reportResult = useEffectEvent(onSettled);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    void dispatch(downloadDocument(document.id, { signal, onProgress: setByteCount })).then(
      (result) => {
        if (!signal.aborted) reportResult(result);
      },
    );
    return () => abortController.abort();
  }, [dispatch, document.id]);

  const percent = Math.round((100 * byteCount) / Math.max(document.sizeBytes, byteCount, 1));
  return (
    <StateMessage
      icon="cloud-download-outline"
      title={t('documentViewer.downloading')}
      message={t('documentViewer.progress', { percent })}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('documentViewer.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.outlineVariant }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill },
  bar: { height: spacing.sm },
});
