import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';

/** The `figure` of a trip's or a plan's row. */
export function DaysAbsent({ count }: { count: number }) {
  const { t } = useTranslation();
  const label = t('common.daysAbsent', { count });
  if (useIsLargeText()) return <AppText variant="labelMedium">{label}</AppText>;

  return (
    <View accessible aria-label={label} style={styles.figure}>
      <AppText variant="titleLarge">{t('common.number', { value: count })}</AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('common.daysAbsentUnit', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });
