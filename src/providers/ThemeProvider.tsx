import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { darkTheme, lightTheme } from '@/theme';
import { FONT_FILES } from '@/theme/fonts';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appShell } = useServices();
  const { appearance } = useSettings().settings;
  const isSystemDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isDark = appearance === 'SYSTEM' ? isSystemDark : appearance === 'DARK';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => appShell.setBackgroundColor(theme.colors.background), [appShell, theme]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
