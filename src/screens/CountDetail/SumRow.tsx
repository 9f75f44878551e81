import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, useAppTheme } from '@/theme';

interface SumRowProps {
  label: string;
  value: number;
  operator?: '+' | '−';
  note?: string;
  /** Draws the line of a sum above the row, and emphasizes it. */
  isResult?: boolean;
}

/** One line of a written sum. */
export function SumRow({ label, value, operator, note, isResult = false }: SumRowProps) {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const figure = operator ? `${operator} ${formatNumber(value)}` : formatNumber(value);

  return (
    <View
      accessible
      aria-label={[label, figure, note].filter(Boolean).join(', ')}
      style={[styles.row, isResult && [styles.result, { borderColor: colors.outlineVariant }]]}
    >
      <View style={styles.texts}>
        <AppText variant={isResult ? 'titleMedium' : 'bodyLarge'}>{label}</AppText>
        {note !== undefined && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {note}
          </AppText>
        )}
      </View>
      <AppText variant={isResult ? 'titleLarge' : 'bodyLarge'} style={styles.figure}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  result: { paddingTop: spacing.sm, borderTopWidth: 1 },
  texts: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
});
