import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useAppTheme } from '@/theme';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** `children` are `Stack.Screen` elements. Each screen draws its own header. */
export function RootStack({ children }: { children: ReactNode }) {
  const { dark, colors } = useAppTheme();
  const animation = useIsMotionReduced() ? 'fade' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    const { primary, background } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card: background } };
  }, [dark, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
