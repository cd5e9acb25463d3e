/** The long edge, in pixels, of every photo that the app keeps or shares. */
export const PHOTO_LONG_EDGE = 2048;

export const PHOTO_QUALITY = 0.92;
