export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { chip: 8, card: 12, summary: 16, sheet: 24 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Caps the font scale of text in a container that cannot grow, such as the header or a tile. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
