import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

/** Decorative: the text beside it states the same figure. `progress` is from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      <View
        style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.pill },
});
