/** Merely hidden overflow would still scroll to a pin that the keyboard focuses, and shift the whole map. */
export const MAP_SURFACE_STYLE = { overflow: "clip" };

/** Without this, a browser repaints the whole map on every frame of a pan. */
export const PAN_LAYER_STYLE = { willChange: "transform" };

/** Flattens a tile before its edge is smoothed. Otherwise each shape is smoothed alone, and seams show. */
export const TILE_LAYER_STYLE = { opacity: 0.998 };

/** A click's position counts from the window's corner, and on a desktop the app is a column in the middle. */
export const OVER_WINDOW_STYLE = { position: "fixed" };
