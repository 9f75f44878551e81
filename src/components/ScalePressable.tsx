import { useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;
const PRESS_DURATION_MS = 90;

interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Dims while pressed, and also shrinks unless motion is reduced. */
export function ScalePressable({ style, disabled, ...pressableProps }: ScalePressableProps) {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();

  const interpolatePress = (restingValue: number, pressedValue: number) =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [restingValue, pressedValue] });

  const animateTo = (toValue: number) =>
    Animated.timing(pressProgress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();

  const pressStyle = {
    opacity: interpolatePress(disabled ? DISABLED_OPACITY : 1, PRESSED_OPACITY),
    transform: [{ scale: interpolatePress(1, isMotionReduced ? 1 : PRESSED_SCALE) }],
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
