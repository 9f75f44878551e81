import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { toJpegDataUri } from '@/domain/documents/scan';
import type { ScannedDocument } from '@/domain/records/scannedDocument';
import { useFormatter } from '@/hooks/useFormatter';
import { radii, spacing, useAppTheme } from '@/theme';

export function DocumentCard({ document }: { document: ScannedDocument }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { id, title, category, pageCount, createdAt, thumbnailBase64, remotePath } = document;
  // No-break spaces keep the date on one line in a narrow card.
  const date = formatDate(createdAt).replace(/ /g, '\u00a0');

  return (
    <ScalePressable
      onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
      style={[styles.card, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.preview, { backgroundColor: colors.outlineVariant }]}>
        {thumbnailBase64 === null ? (
          <Icon name="file-document-outline" size={56} />
        ) : (
          <Image
            source={toJpegDataUri(thumbnailBase64)}
            recyclingKey={id}
            contentFit="contain"
            // The disk cache would outlive the document.
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.category}>
          <Badge label={t(`documents.categories.${category}`)} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="titleMedium" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('documents.summary', { count: pageCount, date })}
        </AppText>
        {remotePath === null && (
          <View style={styles.status}>
            <Icon name="cloud-upload-outline" size={16} />
            <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.statusText}>
              {t('documents.notUploaded')}
            </AppText>
          </View>
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: spacing.xs, padding: spacing.sm, borderRadius: radii.card },
  preview: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.small,
  },
  thumbnail: { width: '100%', height: '100%' },
  category: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
  },
  texts: { gap: spacing.xxs, padding: spacing.xs, paddingTop: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});
