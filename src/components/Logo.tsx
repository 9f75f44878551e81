import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

/** The app's mark, for use on the gradient. Decorative: the app's name goes with it. */
export function Logo({ size }: { size: number }) {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G fill="none" strokeWidth={10} strokeLinecap="round" strokeLinejoin="round">
        <Circle r={45} stroke={colors.gradientTrack} />
        <Path d="M0 -45 A45 45 0 1 1 -45 0" stroke={colors.onGradient} />
        <Path d="M-19 0 H19 M3 -16 L19 0 L3 16" stroke={colors.onGradient} strokeWidth={8.5} />
      </G>
    </Svg>
  );
}
