import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type AppColors } from './colors';
import { fonts } from './fonts';

function createTheme(baseTheme: MD3Theme, colors: AppColors) {
  const dialogColor = baseTheme.dark ? colors.surfaceVariant : colors.surface;
  const elevation = { ...baseTheme.colors.elevation, level3: dialogColor };
  return { ...baseTheme, fonts, colors: { ...baseTheme.colors, ...colors, elevation } };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export const useAppTheme = () => useTheme<typeof lightTheme>();
