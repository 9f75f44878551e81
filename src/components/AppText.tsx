import { Text, type TextProps } from 'react-native-paper';

import { useAppTheme, type ColorRole } from '@/theme';

interface AppTextProps extends TextProps<never> {
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors[color], textAlign: isCentered ? 'center' : 'left' }, style]}
      {...textProps}
    />
  );
}
