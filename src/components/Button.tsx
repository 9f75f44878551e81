import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';
import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  danger: { background: 'error', content: 'onError' },
  text: { background: null, content: 'primary' },
  dangerText: { background: null, content: 'error' },
  gradientFilled: { background: 'gradientButton', content: 'onGradient' },
  gradientLight: { background: 'onGradient', content: 'gradientButton' },
  gradientText: { background: null, content: 'onGradient' },
} satisfies Record<string, { background: ColorRole | null; content: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pill button. Unlike Paper's, its label wraps at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { background, content } = VARIANTS[variant];
  const fillStyle = background && [styles.filled, { backgroundColor: colors[background] }];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, fillStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <AppText variant="labelLarge" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  filled: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
