import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '@/theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  /** Read by screen readers instead of `children`. */
  label: string;
  children: ReactNode;
}

/** A ring for the gradient background. */
export function ProgressRing({ progress, size, label, children }: ProgressRingProps) {
  const { colors } = useAppTheme();
  const strokeWidth = size * 0.08;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.gradientTrack} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.onGradient}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
