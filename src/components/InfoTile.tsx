import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';

interface InfoTileProps {
  label: string;
  value: string;
  caption?: string;
  isHighlighted?: boolean;
}

export function InfoTile({ label, value, caption, isHighlighted = false }: InfoTileProps) {
  const { colors } = useAppTheme();
  const captionColor = isHighlighted ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const surface = isHighlighted
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };

  return (
    <View accessible style={[styles.tile, !useIsLargeText() && styles.column, surface]}>
      <AppText variant="bodySmall" color={captionColor}>
        {label}
      </AppText>
      <AppText variant="titleLarge">{value}</AppText>
      {caption !== undefined && (
        <AppText variant="bodySmall" color={captionColor}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

/** Lays tiles out side by side, or stacked at large text sizes. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View style={[styles.tiles, !useIsLargeText() && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: { gap: spacing.xxs, padding: spacing.md, borderWidth: 1, borderRadius: radii.card },
});
