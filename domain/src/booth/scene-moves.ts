import type { Size } from "./size";
import type { Layer, Point, Scene, Shot } from "./scene";
import { clamp, cropShot, findLayerAt, findShotAt, isOnHandle, placeLayer, placeWindow } from "./scene-geometry";

// Moving, scaling and turning, shared by the gestures on the UI thread and by the buttons that stand in for them.

/** What the next move applies to. */
export type Selection = { kind: "layer"; id: number } | { kind: "shot"; index: number };

/** One small step. Distances are in fractions of the frame's width and height. */
export interface Move {
  dx?: number;
  dy?: number;
  scale?: number;
  rotation?: number;
}

const MAX_ZOOM = 5;
/** Limits on a layer's long edge, in fractions of the frame's short edge. */
export const LAYER_SIZE = { min: 0.08, max: 2.5 };

function moveLayer(layer: Layer, { dx = 0, dy = 0, scale = 1, rotation = 0 }: Move): Layer {
  "worklet";
  const longEdge = Math.max(layer.width, layer.height);
  const growth = clamp(longEdge * scale, LAYER_SIZE.min, LAYER_SIZE.max) / longEdge;
  return {
    ...layer,
    // The center stays in the picture, so a layer is never lost off its edge.
    x: clamp(layer.x + dx, 0, 1),
    y: clamp(layer.y + dy, 0, 1),
    width: layer.width * growth,
    height: layer.height * growth,
    rotation: layer.rotation + rotation,
  };
}

function moveShot(shot: Shot, { dx = 0, dy = 0, scale = 1 }: Move, window: Size, frame: Size): Shot {
  "worklet";
  // Starts from the visible crop and not the stored focus, so that a photo dragged past its edge moves back at once.
  const crop = cropShot(shot, window);
  const photoPixelsPerFramePixel = crop.width / window.width;
  return {
    ...shot,
    zoom: clamp(shot.zoom * scale, 1, MAX_ZOOM),
    focus: {
      x: (crop.x + crop.width / 2 - dx * frame.width * photoPixelsPerFramePixel) / shot.size.width,
      y: (crop.y + crop.height / 2 - dy * frame.height * photoPixelsPerFramePixel) / shot.size.height,
    },
  };
}

export function applyMove(scene: Scene, selection: Selection, move: Move): Scene {
  "worklet";
  if (selection.kind === "layer") {
    const layers = scene.layers.map((layer) => (layer.id === selection.id ? moveLayer(layer, move) : layer));
    return { ...scene, layers };
  }
  const shots = scene.shots.map((shot, index) => {
    const window = scene.frame.windows[index];
    if (index !== selection.index || !window) return shot;
    return moveShot(shot, move, placeWindow(window, scene.frame), scene.frame);
  });
  return { ...scene, shots };
}

export function findSelectedLayer(scene: Scene, selection: Selection): Layer | undefined {
  "worklet";
  return selection.kind === "layer" ? scene.layers.find((layer) => layer.id === selection.id) : undefined;
}

/** What a first finger takes hold of: the selected layer's handle, else a layer, else the photo beneath. */
export function takeHold(scene: Scene, selected: Selection, touch: Point, size: Size) {
  "worklet";
  const selectedLayer = findSelectedLayer(scene, selected);
  if (selectedLayer && isOnHandle(selectedLayer, touch, size)) return { selection: selected, byHandle: true };

  const layer = findLayerAt(scene, touch, size);
  const selection: Selection = layer
    ? { kind: "layer", id: layer.id }
    : { kind: "shot", index: findShotAt(scene, touch, size) };
  return { selection, byHandle: false };
}

/** Where two fingers are. */
export type Span = [Point, Point];

/** The scaling and turning that keeps a thing under two fingers as they move. */
export function moveBySpan(from: Span, to: Span): Move {
  "worklet";
  const length = ([a, b]: Span) => Math.max(1, Math.hypot(b.x - a.x, b.y - a.y));
  const angle = ([a, b]: Span) => Math.atan2(b.y - a.y, b.x - a.x);
  return { scale: length(to) / length(from), rotation: angle(to) - angle(from) };
}

/** Dragging the handle scales and turns a layer as if another finger held its center. */
export function moveByHandle(layer: Layer, from: Point, to: Point, size: Size): Move {
  "worklet";
  const center = placeLayer(layer, size);
  return moveBySpan([center, from], [center, to]);
}
