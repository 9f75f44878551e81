import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { DayKind } from '@/domain/presence';
import { LIMITED_FONT_SCALE, radii, spacing, useAppTheme, type ColorRole } from '@/theme';

interface DayStyle {
  content: ColorRole;
  icon?: IconName;
  background?: ColorRole;
  borderStyle?: 'solid' | 'dashed';
}

/** Each kind that the legend names has its own icon, so none depends on colour. */
const DAY_STYLES: Record<DayKind, DayStyle> = {
  IN_CANADA: { content: 'onSurface', icon: 'check', background: 'surfaceVariant' },
  TRAVEL_DAY: {
    content: 'onPrimaryContainer',
    icon: 'swap-horizontal',
    background: 'primaryContainer',
    borderStyle: 'solid',
  },
  ABSENT: { content: 'onPrimary', icon: 'airplane', background: 'primary' },
  PLANNED: { content: 'primary', icon: 'clock-outline', borderStyle: 'dashed' },
  EXCLUDED: { content: 'warning', icon: 'cancel', background: 'warningContainer' },
  BEFORE_STATUS: { content: 'onSurfaceVariant', icon: 'minus' },
  FUTURE: { content: 'onSurfaceVariant' },
};

const ICON_SIZE = 14;
const LEGEND_MARK_SIZE = 28;

interface DayMarkProps {
  kind: DayKind;
  /** Without it, the mark is the legend's small square. */
  dayOfMonth?: number;
  isToday?: boolean;
}

export function DayMark({ kind, dayOfMonth, isToday = false }: DayMarkProps) {
  const { colors } = useAppTheme();
  const { content, icon, background, borderStyle } = DAY_STYLES[kind];

  return (
    <View
      // Android draws a flattened view with square corners when it later gains a background.
      collapsable={false}
      style={[
        styles.mark,
        dayOfMonth === undefined ? styles.legendMark : styles.dayMark,
        background && { backgroundColor: colors[background] },
        borderStyle && { borderStyle, borderWidth: 1.5, borderColor: colors.primary },
        isToday && { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.onSurface },
      ]}
    >
      {dayOfMonth !== undefined && (
        <AppText variant="labelMedium" color={content} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {dayOfMonth}
        </AppText>
      )}
      <View style={styles.icon}>
        {icon && <Icon name={icon} color={content} size={ICON_SIZE} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  dayMark: { flexGrow: 1, margin: spacing.xxs, paddingVertical: spacing.xxs },
  legendMark: { width: LEGEND_MARK_SIZE, height: LEGEND_MARK_SIZE },
  icon: { minHeight: ICON_SIZE },
});
