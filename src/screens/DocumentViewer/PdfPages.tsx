import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useServices } from '@/hooks/useServices';
import { radii, spacing, useAppTheme } from '@/theme';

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
  const background = { backgroundColor: colors.outlineVariant };
  return (
    <View style={styles.container}>
      <View style={[styles.frame, background]}>
        <PdfView
          source={uri}
          style={background}
          onPageChange={(index, total) => setPosition({ number: index + 1, total })}
          onError={onError}
        />
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t('documentViewer.position', position)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  frame: { flex: 1, overflow: 'hidden', padding: spacing.sm, borderRadius: radii.card },
});
