import { boxOf } from "@park/domain/geo/box";
import type { LatLng } from "@park/domain/geo/lat-lng";
import type { Point } from "@park/domain/geo/plane";
import { aimAt, clampScale, limitCamera, scaleToFit } from "@park/domain/map/camera";
import type { Camera, Cover, Viewport } from "@park/domain/map/camera";
import type { ParkGround } from "@park/domain/map/park-ground";
import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";
import type { MapViewHandle } from "./map-view-contract";

/** What the camera should hold in view. It moves whenever it is given a new one. */
export interface Shot {
  positions: LatLng[];
  /** Pans to the target without zooming in. */
  keepScale?: boolean;
}

const WHOLE_PARK_PADDING = 8;

export function useMapCamera(ground: ParkGround, pins: LatLng[], viewport: Viewport, cover: Cover, shot: Shot | null) {
  const view = useRef<MapViewHandle>(null);
  const limits = limitCamera(ground.bounds, pins.map(ground.plane.toPoint), viewport);
  // The camera zooms in to this scale, unless it is already closer. A small, crowded zoo needs more than a large one.
  const closeUpScale = Math.max(1.7, 5 * limits.minScale);

  function frame(points: Point[], closest: number, padding?: number): Camera {
    const box = boxOf(points);
    return aimAt(box, clampScale(Math.min(scaleToFit(box, viewport, cover, padding), closest), limits), cover);
  }

  function frameShot({ positions, keepScale }: Shot, scale: number): Camera {
    return frame(positions.map(ground.plane.toPoint), keepScale ? scale : Math.max(scale, closeUpScale));
  }

  const frameWholePark = () => frame(ground.grounds.flat(), Infinity, WHOLE_PARK_PADDING);
  const [camera, setCamera] = useState(() => (shot ? frameShot(shot, 0) : frameWholePark()));

  // Where the running camera animation will end, so that a second tap continues from there.
  const destination = useRef<Camera>(null);
  function glideTo(getTarget: (from: Camera) => Camera) {
    destination.current = getTarget(destination.current ?? camera);
    view.current?.glideTo(destination.current);
  }

  function report(next: Camera) {
    destination.current = null;
    // A transition, so that rendering the newly visible area never holds up the pan.
    startTransition(() => setCamera(next));
  }

  const takeShot = useEffectEvent((next: Shot) => glideTo(({ scale }) => frameShot(next, scale)));
  useEffect(() => {
    if (shot) takeShot(shot);
  }, [shot, viewport, cover.top, cover.bottom]);

  return {
    view,
    camera,
    limits,
    report,
    zoomBy: (factor: number) => glideTo((from) => ({ ...from, scale: clampScale(from.scale * factor, limits) })),
    /** Zooms in enough to split a cluster, but not so far that the visitor loses their place. */
    zoomInto: (points: Point[]) => glideTo(({ scale }) => frame(points, scale * 3)),
  };
}
