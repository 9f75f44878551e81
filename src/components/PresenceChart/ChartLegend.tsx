import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText';
import { CURVE_STYLES } from './ChartPlot';

const PLAN_SWATCH_HEIGHT = 14;

export function ChartLegend() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const entries = [
    { label: t('simulator.withPlans'), ...CURVE_STYLES.withPlans },
    { label: t('simulator.withoutPlans'), ...CURVE_STYLES.withoutPlans },
    { label: t('chart.away'), color: 'primaryContainer', strokeWidth: PLAN_SWATCH_HEIGHT },
  ] as const;

  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, strokeWidth }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { height: strokeWidth, backgroundColor: colors[color] }]} />
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 14, borderRadius: 3 },
  label: { flexShrink: 1 },
});
