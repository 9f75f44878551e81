import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { darkTheme, lightTheme } from '@/theme';
import { FONT_FILES } from '@/theme/fonts';

const COLOR_SCHEMES = { SYSTEM: 'unspecified', LIGHT: 'light', DARK: 'dark' } as const;

function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appShell } = useServices();
  const { appearance } = useSettings().settings;
  const isSystemDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isDark = appearance === 'SYSTEM' ? isSystemDark : appearance === 'DARK';
  const isMotionReduced = useReduceMotionSetting();
  const theme = useMemo(
    () => ({ ...(isDark ? darkTheme : lightTheme), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [isDark, isMotionReduced],
  );

  useEffect(() => appShell.setColorScheme(COLOR_SCHEMES[appearance]), [appShell, appearance]);
  useEffect(() => appShell.setBackgroundColor(theme.colors.background), [appShell, theme]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
