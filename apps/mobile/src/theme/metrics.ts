export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { cell: 9, button: 16, card: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.65;
export const TAB_BAR_HEIGHT = 64;

/** Large buttons is on by default below this window width, or from this text scale. */
export const LARGE_BUTTONS_BELOW_WIDTH = 360;
export const LARGE_TEXT_SCALE = 1.3;
