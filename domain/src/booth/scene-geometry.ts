import { fitInside, type Size } from "./size";
import type { Layer, Point, Rect, Scene, Shot } from "./scene";

// Where a scene's parts fall when it is drawn at some size. These run on the UI thread too, hence "worklet".

/** The smallest size of a touch target, in dp. */
const MIN_TOUCH_SIZE = 44;
export const HANDLE_SIZE = 28;

export function clamp(value: number, low: number, high: number): number {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

export function placeWindow(window: Rect, size: Size): Rect {
  "worklet";
  const { width, height } = size;
  return { x: window.x * width, y: window.y * height, width: window.width * width, height: window.height * height };
}

/** The layer's center and its size before rotation. */
export function placeLayer(layer: Layer, size: Size): Point & Size {
  "worklet";
  const unit = Math.min(size.width, size.height);
  return { x: layer.x * size.width, y: layer.y * size.height, width: layer.width * unit, height: layer.height * unit };
}

/** The part of the photo that shows in the window, in the photo's pixels. It never reaches past the photo's edge. */
export function cropShot({ size: photo, focus, zoom }: Shot, window: Size): Rect {
  "worklet";
  const widest = fitInside(window, photo);
  const width = widest.width / zoom;
  const height = widest.height / zoom;
  return {
    x: clamp(focus.x * photo.width - width / 2, 0, photo.width - width),
    y: clamp(focus.y * photo.height - height / 2, 0, photo.height - height),
    width,
    height,
  };
}

function rotate({ x, y }: Point, radians: number): Point {
  "worklet";
  return { x: x * Math.cos(radians) - y * Math.sin(radians), y: x * Math.sin(radians) + y * Math.cos(radians) };
}

/** The handle sits on the layer's corner, or as near it as it can while staying in the picture. */
export function placeHandle(layer: Layer, size: Size): Point {
  "worklet";
  const box = placeLayer(layer, size);
  // A small layer's handle is moved outward, or it would cover the layer and leave nothing to drag.
  const reach = { x: Math.max(box.width, MIN_TOUCH_SIZE) / 2, y: Math.max(box.height, MIN_TOUCH_SIZE) / 2 };
  const corner = rotate(reach, layer.rotation);
  const margin = HANDLE_SIZE / 2;
  return {
    x: clamp(box.x + corner.x, margin, size.width - margin),
    y: clamp(box.y + corner.y, margin, size.height - margin),
  };
}

export function isOnHandle(layer: Layer, touch: Point, size: Size): boolean {
  "worklet";
  const handle = placeHandle(layer, size);
  return Math.hypot(touch.x - handle.x, touch.y - handle.y) <= MIN_TOUCH_SIZE / 2;
}

function isOnLayer(layer: Layer, touch: Point, size: Size): boolean {
  "worklet";
  const box = placeLayer(layer, size);
  const local = rotate({ x: touch.x - box.x, y: touch.y - box.y }, -layer.rotation);
  return (
    Math.abs(local.x) <= Math.max(box.width, MIN_TOUCH_SIZE) / 2 &&
    Math.abs(local.y) <= Math.max(box.height, MIN_TOUCH_SIZE) / 2
  );
}

/**
 * The smallest layer under a touch, and of equals the topmost. A mane is mostly hole, and must not take every touch
 * that was meant for the nose inside it.
 */
export function findLayerAt(scene: Scene, touch: Point, size: Size): Layer | undefined {
  "worklet";
  return scene.layers
    .filter((layer) => isOnLayer(layer, touch, size))
    .reverse()
    .sort((a, b) => a.width * a.height - b.width * b.height)[0];
}

/** The index of the shot whose window's middle is nearest to a touch. */
export function findShotAt(scene: Scene, touch: Point, size: Size): number {
  "worklet";
  const distances = scene.frame.windows.map((window) => {
    const { x, y, width, height } = placeWindow(window, size);
    return Math.hypot(touch.x - x - width / 2, touch.y - y - height / 2);
  });
  return distances.indexOf(Math.min(...distances));
}
