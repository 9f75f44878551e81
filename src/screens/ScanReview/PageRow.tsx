import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { radii, spacing, useAppTheme } from '@/theme';

interface PageRowProps {
  uri: string;
  index: number;
  isLast: boolean;
  isDisabled: boolean;
  onMove: (index: number) => void;
  onRemove: () => void;
}

export function PageRow({ uri, index, isLast, isDisabled, onMove, onRemove }: PageRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const number = index + 1;
  return (
    <View style={styles.row}>
      <View style={[styles.preview, { backgroundColor: colors.outlineVariant }]}>
        <Image source={uri} contentFit="contain" cachePolicy="none" style={styles.fill} />
      </View>
      <View style={styles.fill}>
        <AppText variant="titleMedium" style={styles.title}>
          {t('scanReview.page', { number })}
        </AppText>
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label={t('scanReview.moveUp', { number })}
            isDisabled={isDisabled || index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('scanReview.moveDown', { number })}
            isDisabled={isDisabled || isLast}
            onPress={() => onMove(index + 1)}
          />
          <View style={styles.fill} />
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('scanReview.remove', { number })}
            isDisabled={isDisabled}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  fill: { flex: 1 },
  preview: { width: 104, height: 120, padding: spacing.xs, borderRadius: radii.small },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row' },
});
