import { isInBox, widthOf } from "@park/domain/geo/box";
import type { LatLng } from "@park/domain/geo/lat-lng";
import type { Fix } from "@park/domain/geo/whereabouts";
import { visibleBox, type Camera, type Viewport } from "@park/domain/map/camera";
import { layOutLabels } from "@park/domain/map/label-layout";
import { findAreas, type ParkGround } from "@park/domain/map/park-ground";
import { coversLine, layOutPins, toLayoutScale, type Pin } from "@park/domain/map/pin-layout";
import type { MapLine, MapScene } from "./map-view-contract";

export type MapPin = Omit<Pin, "x" | "y"> & LatLng;

/** What a screen wants on the map, by latitude and longitude. */
export interface MapContent {
  pins: MapPin[];
  lines: MapLine<LatLng>[];
  fix: Fix | null;
}

/** Pins are mounted this many dp past the edges, ahead of a pan. */
const PIN_MARGIN = 128;

export function useMapScene(ground: ParkGround, content: MapContent, camera: Camera, viewport: Viewport): MapScene {
  const { pins, labels } = useLayout(ground, content.pins, toLayoutScale(camera.scale), viewport.width);
  const lines = useLines(ground, content.lines);
  const box = visibleBox(camera, viewport, PIN_MARGIN);
  const { fix } = content;

  // Pins that would cover the route are hidden. They return once the visitor has walked past them.
  const nearby = pins.filter((pin) => isInBox(pin, box));
  const inTheWay = nearby.filter((pin) => lines.some(({ points }) => coversLine(pin, points, camera.scale)));
  const isClear = ({ id }: { id: string }) => !inTheWay.some((pin) => pin.id === id);

  return {
    // The most important pin is laid out first, and must be drawn last to lie on top.
    pins: nearby.filter(isClear).reverse(),
    labels: labels.filter((label) => isInBox(label, box) && isClear(label)),
    lines,
    visitor: fix && { ...ground.plane.toPoint(fix), accuracyM: fix.accuracyM },
  };
}

/** The whole park is laid out at once, so that nothing shifts or is recomputed during a pan. */
function useLayout(ground: ParkGround, mapPins: MapPin[], scale: number, viewWidth: number) {
  "use memo";
  const pins = layOutPins(
    mapPins.map((pin) => ({ ...pin, ...ground.plane.toPoint(pin) })),
    scale,
  );
  // When the whole park is in view, a name that overhung it would be cut off by the edge of the screen.
  const sides = widthOf(ground.bounds) * scale <= viewWidth ? ground.bounds : undefined;
  return { pins, labels: layOutLabels(pins, findAreas(ground, ground.bounds), scale, sides) };
}

function useLines({ plane }: ParkGround, lines: MapLine<LatLng>[]): MapLine[] {
  "use memo";
  return lines.map(({ kind, points }) => ({ kind, points: points.map(plane.toPoint) }));
}
