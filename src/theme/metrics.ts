export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, card: 16, large: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** The height of inputs and buttons at the default text size. */
export const CONTROL_HEIGHT = 52;

/** Caps the growth of text that is already large, or that sits in a bar that cannot scroll. */
export const LIMITED_FONT_SCALE = 1.3;
