import { PHOTO_LONG_EDGE } from "./photo-format";
import { withLongEdge, type Size } from "./size";
import { layOutGrid, toFractions } from "./grid";
import type { Frame, PictureArt, Rect } from "./scene";
import { clamp } from "./scene-geometry";

const STRIP_SHOTS = 4;

const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** What shows through a transparent photo. */
const WHITE = "#FFFFFF";

/** A panorama is cropped to this, or its stickers would be too small to hold. */
const MAX_BARE_ASPECT = 2.4;

/** The overlay alone gives the picture its shape, so it is never stretched. */
export function overlayFrame(id: string, overlay: PictureArt, shape: Size): Frame {
  return { id, ...withLongEdge(shape, PHOTO_LONG_EDGE), paper: WHITE, windows: [WHOLE], overlay };
}

/** No frame at all: the picture keeps the photo's shape. */
export function bareFrame(photo: Size): Frame {
  const aspect = clamp(photo.width / photo.height, 1 / MAX_BARE_ASPECT, MAX_BARE_ASPECT);
  return { id: "bare", ...withLongEdge({ width: aspect, height: 1 }, PHOTO_LONG_EDGE), paper: WHITE, windows: [WHOLE] };
}

/** The two-by-six inch strip of a real booth, with room for a stamp at its foot. */
const STRIP = { width: 683, height: PHOTO_LONG_EDGE };
const STRIP_SHOT_AREA = { x: 36, y: 36, width: 611, height: 1760 };
const STRIP_CELLS = layOutGrid(STRIP_SHOT_AREA, { count: STRIP_SHOTS, columns: 1, gap: 24 });
const STRIP_WINDOWS = STRIP_CELLS.map((cell) => toFractions(cell, STRIP));

export const STRIP_PAPER_IDS = ["forest", "cream", "mango", "flamingo", "night"] as const;
const STRIP_PAPERS = { cream: "#FFF6E3", forest: "#1D5138", mango: "#F5A03C", flamingo: "#F7A8B0", night: "#171D18" };

export function stripFrame(paper: (typeof STRIP_PAPER_IDS)[number]): Frame {
  return { id: `strip-${paper}`, ...STRIP, paper: STRIP_PAPERS[paper], windows: STRIP_WINDOWS };
}
