// Hints that only a browser needs.
export const SURFACE_STYLE = {};
export const PAN_LAYER_STYLE = {};
export const TILE_LAYER_STYLE = {};
