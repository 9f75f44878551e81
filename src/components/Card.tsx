import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

/** A filled, padded surface. Use `RowGroup` for rows. */
export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
