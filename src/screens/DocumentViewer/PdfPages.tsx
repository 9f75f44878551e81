import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useServices } from '@/hooks/useServices';
import { spacing, useAppTheme } from '@/theme';

interface PdfPagesProps {
  uri: string;
  pageCount: number;
  onError: () => void;
}

export function PdfPages({ uri, pageCount, onError }: PdfPagesProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { PdfView } = useServices().pdfViewer;
  const [position, setPosition] = useState({ number: 1, total: pageCount });
  return (
    <View style={styles.pages}>
      <PdfView
        source={uri}
        style={{ backgroundColor: colors.outlineVariant }}
        onPageChange={(index, total) => setPosition({ number: index + 1, total })}
        onError={onError}
      />
      <View style={styles.position}>
        <Badge label={t('documentViewer.position', position)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  position: {
    position: 'absolute',
    bottom: spacing.xl,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
