import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useAppSelector } from '@/store/hooks';
import { selectSyncStatus } from '@/store/sync';
import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

const ICONS = {
  SYNCED: 'cloud-check-outline',
  SYNCING: 'cloud-sync-outline',
  OFFLINE: 'cloud-off-outline',
  FAILED: 'cloud-alert-outline',
} as const;

export function SyncBadge() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isExplained, setIsExplained] = useState(false);
  const closeDialog = () => setIsExplained(false);
  const { kind, unsyncedCount } = useAppSelector(selectSyncStatus);
  const color = kind === 'FAILED' ? 'error' : 'onSurfaceVariant';
  const backgroundColor = kind === 'FAILED' ? colors.errorContainer : colors.surfaceVariant;

  return (
    <>
      <ScalePressable onPress={() => setIsExplained(true)} style={styles.target}>
        <View style={[styles.badge, { backgroundColor }]}>
          <Icon name={ICONS[kind]} color={color} size={16} />
          <AppText variant="bodySmall" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {kind === 'OFFLINE' && unsyncedCount > 0
              ? t('sync.offlineWithCount', { count: unsyncedCount })
              : t(`sync.status.${kind}`)}
          </AppText>
        </View>
      </ScalePressable>
      <AppDialog
        isVisible={isExplained}
        title={t(`sync.status.${kind}`)}
        onDismiss={closeDialog}
        buttons={<Button variant="text" label={t('common.close')} onPress={closeDialog} />}
      >
        <AppText variant="bodyLarge" color="onSurfaceVariant">
          {t(`sync.explanation.${kind}`)}
        </AppText>
      </AppDialog>
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
