export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 62;
export const RADII = { sheet: 24, card: 16, button: 14, field: 12, tile: 10, capsule: 999 };

export const MAX_FONT_SCALE = 2;
/** For text inside a shape of fixed size: tabs, badges, pins. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
