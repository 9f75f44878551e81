import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/theme';

/** True when side-by-side content must stack to leave room for the user's text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
