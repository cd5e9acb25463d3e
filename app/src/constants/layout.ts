export const RADIUS = 5;
export const GUTTER = 12;
export const GAP = { tiny: 4, small: 8, medium: 12, large: 16 } as const;
export const HEADER_HEIGHT = 55;
export const TAB_BAR_HEIGHT = 58;

/** The smallest size of a touch target, in dp. */
export const TOUCH_SIZE = 44;
