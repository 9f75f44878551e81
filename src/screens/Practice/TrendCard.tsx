import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Trend } from '@/domain/practice/trend';
import { LIMITED_FONT_SCALE, radii, spacing, useAppTheme } from '@/theme';

const MAX_BAR_HEIGHT = 88;

export function TrendCard({ trend: { percents, change } }: { trend: Trend }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const labels = percents.map((percent) => t('practice.percent', { percent }));

  function describeChange(): string {
    if (change === 0) return t('practice.trendUnchanged');
    return t(change > 0 ? 'practice.trendUp' : 'practice.trendDown', { count: Math.abs(change) });
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="titleMedium">
          {t('practice.trendTitle')}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {describeChange()}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('practice.trendLabel', { percents: labels.join(', ') })}
        style={styles.chart}
      >
        {percents.map((percent, index) => {
          const color = index === percents.length - 1 ? 'primary' : 'outline';
          const height = (MAX_BAR_HEIGHT * percent) / 100;
          return (
            <View key={index} style={styles.column}>
              <AppText
                variant="labelSmall"
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {labels[index]}
              </AppText>
              <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: spacing.xl, minHeight: spacing.xs, borderRadius: radii.small },
});
