import { useAppTheme } from '@/theme';

/** `ThemeProvider` puts the phone's setting in the theme, where Paper's components read it too. */
export function useIsMotionReduced(): boolean {
  return useAppTheme().animation.scale === 0;
}
