import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useAppTheme } from '@/theme';

export function GradientBackground(viewProps: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientMiddle, colors.gradientEnd]}
      start={{ x: 0.15, y: 0 }}
      end={{ x: 0.85, y: 1 }}
      {...viewProps}
    />
  );
}
