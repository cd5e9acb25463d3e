import type { Size } from "./size";
import type { LookId } from "./looks";

/**
 * A picture as plain data. No position in it is in pixels, so one scene draws the same in a small preview and in the
 * export, and survives a change of frame. It is drawn in this order: paper, shots, overlay, layers.
 */
export interface Scene {
  frame: Frame;
  /** One for each of the frame's windows. */
  shots: Shot[];
  layers: Layer[];
}

/** Its size is the export's, in pixels. */
export interface Frame extends Size {
  id: string;
  paper: string;
  /** Where the shots go, in fractions of the frame's width and height. */
  windows: Rect[];
  overlay?: PictureArt;
}

export interface Shot {
  art: PictureArt;
  /** The photo's own size, in pixels. */
  size: Size;
  /** The point of the photo, in fractions of it, that is kept as near the window's middle as its edges allow. */
  focus: Point;
  /** At 1 the photo just fills its window. */
  zoom: number;
  look: LookId;
}

/**
 * A sticker or some text. Its center is in fractions of the frame's width and height. Its size, which the art is
 * fitted inside, is in fractions of the frame's short edge, so that it keeps its shape in any frame.
 */
export interface Layer extends Point, Size {
  id: number;
  art: Art;
  /** Clockwise, in radians. */
  rotation: number;
  flipped: boolean;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

/** Something to draw. Two pieces of art with the same key look the same, so the key can be used for caching. */
export type Art = PictureArt | TextArt | CodeArt;

export interface PictureArt {
  kind: "picture";
  key: string;
  /** A uri, or an asset bundled with the app. */
  source: string | number;
}

export interface TextArt {
  kind: "text";
  key: string;
  lines: TextLine[];
  color: string;
  /** Puts the text on a rounded label. */
  background?: string;
}

/** A QR code, black on white, with the margin that scanners need. */
export interface CodeArt {
  kind: "code";
  key: string;
  text: string;
}

export interface TextLine {
  text: string;
  /** Relative to the other lines. */
  scale: number;
}

export function pictureArt(source: PictureArt["source"]): PictureArt {
  return { kind: "picture", key: JSON.stringify(source), source };
}

export function textArt(text: Omit<TextArt, "kind" | "key">): TextArt {
  return { kind: "text", key: JSON.stringify(text), ...text };
}

export function codeArt(text: string): CodeArt {
  return { kind: "code", key: JSON.stringify({ code: text }), text };
}

/** A layer that fits its art inside a box given in the frame's pixels. */
export function layerIn(box: Rect, frame: Size, layer: Pick<Layer, "id" | "art"> & { rotation?: number }): Layer {
  const shortEdge = Math.min(frame.width, frame.height);
  return {
    rotation: 0,
    ...layer,
    x: (box.x + box.width / 2) / frame.width,
    y: (box.y + box.height / 2) / frame.height,
    width: box.width / shortEdge,
    height: box.height / shortEdge,
    flipped: false,
  };
}

export function newShot({ uri, width, height }: Size & { uri: string }): Shot {
  return { art: pictureArt(uri), size: { width, height }, focus: { x: 0.5, y: 0.5 }, zoom: 1, look: "original" };
}

export function listArt({ frame, shots, layers }: Scene): Art[] {
  const art = [...shots, ...layers].map((part) => part.art);
  return frame.overlay ? [...art, frame.overlay] : art;
}
