export { FLOATING_SHADOW, type ColorRole } from './colors';
export { CONTROL_HEIGHT, LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { darkTheme, lightTheme, useAppTheme } from './themes';
