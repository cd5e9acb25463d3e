import { fitInside, type Size } from "./size";
import type { LookId } from "./looks";
import type { Art, Layer, Rect, Scene } from "./scene";
import { applyMove } from "./scene-moves";

export const MAX_LAYERS = 40;

/** The position and largest size of each kind of new layer, in the units of `Layer`. */
export const SPOTS = {
  sticker: { x: 0.5, y: 0.42, width: 0.46, height: 0.36 },
  caption: { x: 0.5, y: 0.7, width: 0.72, height: 0.2 },
  stamp: { x: 0.5, y: 0.26, width: 0.42, height: 0.18 },
  stripFoot: { x: 0.5, y: 0.938, width: 0.9, height: 0.3 },
};

/** How far a new layer is shifted when it would exactly cover another, in fractions of the frame. */
const CASCADE = 0.06;

function nextLayerId(scene: Scene): number {
  return Math.max(0, ...scene.layers.map((layer) => layer.id)) + 1;
}

function changeLayer(scene: Scene, id: number, change: (layer: Layer) => Layer): Scene {
  return { ...scene, layers: scene.layers.map((layer) => (layer.id === id ? change(layer) : layer)) };
}

/** Puts a layer on top of the rest, stepped aside from any that already sit on its spot. */
function stack(scene: Scene, layer: Omit<Layer, "id">): Scene {
  const isTaken = (steps: number) =>
    scene.layers.some(({ x, y }) => Math.hypot(x - layer.x - steps * CASCADE, y - layer.y - steps * CASCADE) < 0.01);
  const offset = CASCADE * ([0, 1, -1, 2, -2, 3, -3].find((steps) => !isTaken(steps)) ?? 0);
  const id = nextLayerId(scene);
  const stacked = { ...scene, layers: [...scene.layers, { ...layer, id }] };
  return applyMove(stacked, { kind: "layer", id }, { dx: offset, dy: offset });
}

/** Adds art of the given shape, fitted inside `spot`. */
export function addLayer(scene: Scene, art: Art, shape: Size, spot: Rect): Scene {
  return stack(scene, { art, x: spot.x, y: spot.y, ...fitInside(shape, spot), rotation: 0, flipped: false });
}

export function duplicateLayer(scene: Scene, layer: Layer): Scene {
  return stack(scene, layer);
}

/** Swaps a caption's art, keeping its place, its turn and the size of its letters, unless it would outgrow its room. */
export function replaceCaption(scene: Scene, id: number, art: Art, growth: Size): Scene {
  return changeLayer(scene, id, (layer) => {
    const grown = { width: layer.width * growth.width, height: layer.height * growth.height };
    const room = { width: Math.max(layer.width, SPOTS.caption.width), height: grown.height };
    return { ...layer, art, ...fitInside(grown, room) };
  });
}

export function flipLayer(scene: Scene, { id }: Layer): Scene {
  return changeLayer(scene, id, (layer) => ({ ...layer, flipped: !layer.flipped }));
}

export function removeLayer(scene: Scene, { id }: Layer): Scene {
  return { ...scene, layers: scene.layers.filter((layer) => layer.id !== id) };
}

/**
 * Moves a layer to the very top. One step up would often pass only a layer that it does not overlap, and show no
 * change.
 */
export function bringForward(scene: Scene, layer: Layer): Scene {
  return { ...scene, layers: [...removeLayer(scene, layer).layers, layer] };
}

export function applyLook(scene: Scene, look: LookId): Scene {
  return { ...scene, shots: scene.shots.map((shot) => ({ ...shot, look })) };
}
