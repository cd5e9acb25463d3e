import type { Point } from "@park/domain/geo/plane";
import { findAreas, type ParkGround } from "@park/domain/map/park-ground";
import { Polygon, Polyline } from "react-native-maps";
import { useMapPalette } from "@/hooks/map/use-map-palette";
import { toCoordinate } from "./google-geometry";

/** The park's fence, enclosures and paths, which Google's own map may lack. */
export function GoogleGround({ ground }: { ground: ParkGround }) {
  const palette = useMapPalette();
  const trace = (points: Point[]) => points.map((point) => toCoordinate(ground.plane, point));
  const enclosures = findAreas(ground, ground.bounds).filter(({ kind }) => kind === "enclosure");
  const ways = ground.lines.search(ground.bounds).filter(({ kind }) => kind !== "road");
  const wayColors = { path: palette.fence, steps: palette.wall, safari: palette.safari, road: palette.road };

  return (
    <>
      {ground.grounds.map((ring, index) => (
        <Polygon
          key={index}
          coordinates={trace(ring)}
          fillColor={`${palette.grounds}66`}
          strokeColor={palette.hedge}
          strokeWidth={2}
        />
      ))}
      {enclosures.map(({ layer, rings: [outline = []] }) => (
        <Polygon key={layer} coordinates={trace(outline)} fillColor={`${palette.sand}99`} strokeColor={palette.fence} />
      ))}
      {ways.map(({ kind, points }, index) => (
        <Polyline key={index} coordinates={trace(points)} strokeColor={wayColors[kind]} strokeWidth={3} zIndex={1} />
      ))}
    </>
  );
}
