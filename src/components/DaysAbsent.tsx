import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

/** The figure at the end of a trip's or a plan's row. */
export function DaysAbsent({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.daysAbsent', { count })} style={styles.figure}>
      <AppText variant="titleLarge" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t('common.number', { value: count })}
      </AppText>
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t('common.daysAbsentUnit', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });
