// Paper's Babel plugin has no mapping for MD3DarkTheme, and importing it bundles every component.
import { DefaultTheme, useTheme } from 'react-native-paper';

import { darkColors, lightColors, type AppColors } from './colors';
import { fonts } from './fonts';

function createTheme(colors: AppColors, isDark: boolean) {
  const raisedColor = isDark ? colors.surfaceVariant : colors.surface;
  const elevation = {
    level0: 'transparent',
    level1: raisedColor,
    level2: raisedColor,
    level3: raisedColor,
    level4: raisedColor,
    level5: raisedColor,
  };
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts,
    colors: { ...DefaultTheme.colors, ...colors, elevation },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export const useAppTheme = () => useTheme<typeof lightTheme>();
