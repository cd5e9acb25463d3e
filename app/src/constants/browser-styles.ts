// Styles that only a browser needs. The web twin explains each.
export const MAP_SURFACE_STYLE = {};
export const PAN_LAYER_STYLE = {};
export const TILE_LAYER_STYLE = {};
export const OVER_WINDOW_STYLE = {};
