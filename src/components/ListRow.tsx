import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown after the subtitle. */
  badge?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Short text at the end of the row. */
  value?: string;
  /** At large text sizes, it moves under the subtitle together with `value`. */
  figure?: ReactNode;
  trailing?: ReactNode;
  /** Colours the icon and the title. */
  color?: ColorRole;
  /** A detail of the row above it: lighter and shorter. */
  isSecondary?: boolean;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `figure` or `trailing`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  badge,
  icon,
  leading,
  value,
  figure,
  trailing,
  color,
  isSecondary = false,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined && figure === undefined,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText color="onSurfaceVariant" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );

  const content = (
    <View style={[styles.row, isSecondary && styles.secondaryRow]}>
      {icon && <Icon name={icon} color={color ?? 'primary'} size={24} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant={isSecondary ? 'bodyMedium' : 'titleMedium'} color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={styles.subtitleLine}>
            <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.subtitle}>
              {subtitle}
            </AppText>
            {badge}
          </View>
        )}
        {isLargeText && valueText}
        {isLargeText && figure}
      </View>
      {!isLargeText && valueText}
      {!isLargeText && figure}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={onPress}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  secondaryRow: { minHeight: 48, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  subtitle: { flexShrink: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
