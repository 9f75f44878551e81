import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** True on a small phone, where pictures shrink to keep the main content on screen. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
