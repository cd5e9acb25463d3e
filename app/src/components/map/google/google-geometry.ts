import type { Plane, Point } from "@park/domain/geo/plane";
import { visibleBox, type Camera, type Viewport } from "@park/domain/map/camera";
import type { LatLng as Coordinate, Region } from "react-native-maps";

export function toCoordinate(plane: Plane, point: Point): Coordinate {
  const { lat, lng } = plane.toLatLng(point);
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate(plane: Plane, { latitude, longitude }: Coordinate): Point {
  return plane.toPoint({ lat: latitude, lng: longitude });
}

/** A region spans only what lies above the map's bottom padding, while a camera is centered on the whole view. */
export function toRegion(plane: Plane, camera: Camera, { width, height }: Viewport, padding: number): Region {
  const center = { ...camera, y: camera.y - padding / 2 / camera.scale };
  const { minX, minY, maxX, maxY } = visibleBox(center, { width, height: height - padding }, 0);
  const northWest = plane.toLatLng({ x: minX, y: minY });
  const southEast = plane.toLatLng({ x: maxX, y: maxY });
  return {
    ...toCoordinate(plane, center),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function fromRegion(plane: Plane, region: Region, viewport: Viewport, padding: number): Camera {
  const center = fromCoordinate(plane, region);
  const east = fromCoordinate(plane, { ...region, longitude: region.longitude + region.longitudeDelta / 2 });
  const scale = viewport.width / 2 / (east.x - center.x);
  return { x: center.x, y: center.y + padding / 2 / scale, scale };
}
