export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
export const TILE_RADIUS = 14;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

/** The bottom padding that lets a list scroll clear of a floating button. */
export const FLOATING_BUTTON_INSET = BUTTON_HEIGHT + 2 * SCREEN_MARGIN;

/** The font scale limit for text that is already large, or that sits in a fixed grid. */
export const COMPACT_FONT_SCALE = 1.2;
