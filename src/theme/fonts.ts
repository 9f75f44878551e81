import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { configureFonts } from 'react-native-paper';

export const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  PlusJakartaSans_700Bold,
  ...MaterialCommunityIcons.font,
};

const REGULAR = 'Figtree_400Regular';
const SEMI_BOLD = 'Figtree_600SemiBold';
const HEADING = 'PlusJakartaSans_700Bold';

/** Each weight is its own font file, so `fontWeight` stays normal to avoid a synthetic bold. */
function createVariant(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 } as const;
}

export const fonts = {
  ...configureFonts({
    config: {
      displayLarge: createVariant(HEADING, 52, 60),
      displayMedium: createVariant(HEADING, 40, 48),
      displaySmall: createVariant(HEADING, 32, 40),
      headlineLarge: createVariant(HEADING, 28, 36),
      headlineMedium: createVariant(HEADING, 24, 31),
      headlineSmall: createVariant(HEADING, 22, 29),
      titleLarge: createVariant(HEADING, 20, 26),
      titleMedium: createVariant(SEMI_BOLD, 16, 22),
      titleSmall: createVariant(HEADING, 16, 22),
      bodyLarge: createVariant(REGULAR, 16, 23),
      bodyMedium: createVariant(REGULAR, 15, 21),
      bodySmall: createVariant(REGULAR, 13, 18),
      labelLarge: createVariant(SEMI_BOLD, 16, 22),
      labelMedium: createVariant(SEMI_BOLD, 14, 19),
      labelSmall: createVariant(SEMI_BOLD, 12, 16),
    },
  }),
  default: { fontFamily: REGULAR, fontWeight: '400', letterSpacing: 0 } as const,
};
