import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';

/** The window width, at the default text size, from which a full-size date fits half a row. */
const FULL_SIZE_WINDOW_WIDTH = 375;

interface InfoTileProps {
  label: string;
  value: string;
  caption?: string;
  isHighlighted?: boolean;
}

export function InfoTile({ label, value, caption, isHighlighted = false }: InfoTileProps) {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const isNarrow = !isStacked && width / fontScale < FULL_SIZE_WINDOW_WIDTH;
  const captionColor = isHighlighted ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const surface = isHighlighted
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };

  return (
    <View accessible style={[styles.tile, !isStacked && styles.column, surface]}>
      <AppText variant="bodySmall" color={captionColor}>
        {label}
      </AppText>
      <AppText variant={isNarrow ? 'titleSmall' : 'titleLarge'}>{value}</AppText>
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
