import { boxAround, boxOf, centerOf, growBox, heightOf, widthOf, type Box } from "../geo/box";
import type { Point } from "../geo/plane";

/** The point of the park's plane at the middle of the view, and how many dp a meter takes. */
export interface Camera extends Point {
  scale: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** How much of the view's top and bottom is hidden behind controls. */
export interface Cover {
  top: number;
  bottom: number;
}

export interface CameraLimits {
  bounds: Box;
  minScale: number;
  maxScale: number;
}

/** Close enough to tell apart two places a few steps from each other. */
const MAX_SCALE = 8;
/** Room around what is framed, for a pin and its label. */
const FRAME_PADDING = 44;

/** How far the camera may move past the outermost place, for visitors who park along the road. */
const ROAMING_METERS = 100;

/** The camera may pull back until the park fills half of the view, and roam over it and out to any pin beyond. */
export function limitCamera(bounds: Box, pins: Point[], { width, height }: Viewport): CameraLimits {
  const fitScale = Math.min(width / widthOf(bounds), height / heightOf(bounds), MAX_SCALE);
  const corners = [
    { x: bounds.minX, y: bounds.minY },
    { x: bounds.maxX, y: bounds.maxY },
  ];
  return { bounds: growBox(boxOf([...corners, ...pins]), ROAMING_METERS), minScale: fitScale / 2, maxScale: MAX_SCALE };
}

export function clampScale(scale: number, { minScale, maxScale }: CameraLimits): number {
  return Math.min(maxScale, Math.max(minScale, scale));
}

/** The largest scale at which the box fits into the uncovered part of the view; Infinity for a single point. */
export function scaleToFit(box: Box, viewport: Viewport, cover: Cover, padding = FRAME_PADDING): number {
  const room = (length: number) => Math.max(length - 2 * padding, padding);
  return Math.min(
    room(viewport.width) / widthOf(box),
    room(viewport.height - cover.top - cover.bottom) / heightOf(box),
  );
}

/** Puts the box in the middle of the uncovered part of the view. */
export function aimAt(box: Box, scale: number, cover: Cover): Camera {
  const { x, y } = centerOf(box);
  return { x, y: y + (cover.bottom - cover.top) / 2 / scale, scale };
}

/** What the camera sees, and `margin` dp more on every side. */
export function visibleBox(camera: Camera, { width, height }: Viewport, margin: number): Box {
  return boxAround(camera, (width / 2 + margin) / camera.scale, (height / 2 + margin) / camera.scale);
}
