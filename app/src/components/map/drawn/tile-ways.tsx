import type { TileDrawing } from "@park/domain/map/ground-tiles";
import { Path, type PathProps } from "react-native-svg";
import type { MapPalette } from "@/constants/map-palette";

interface TileWaysProps {
  drawing: TileDrawing;
  palette: MapPalette;
}

/** Roads, the safari drive, paths and steps: each a wide edge under a narrower surface, so that junctions merge. */
export function TileWays({ drawing: { lines, unitsPerMeter }, palette }: TileWaysProps) {
  // The width grows more slowly than the zoom, so that paths are visible from afar and not huge close up.
  const pathWidth = 4.2 * unitsPerMeter ** 0.65;
  const roadWidth = 1.5 * pathWidth;
  const footways = lines.path + lines.steps;

  const strokes: PathProps[] = [
    { d: lines.road, stroke: palette.roadEdge, strokeWidth: roadWidth + 1.5 },
    { d: lines.road, stroke: palette.road, strokeWidth: roadWidth },
    { d: lines.safari, stroke: palette.safariEdge, strokeWidth: roadWidth + 1.5 },
    { d: lines.safari, stroke: palette.safari, strokeWidth: roadWidth },
    { d: lines.safari, stroke: palette.path, strokeWidth: roadWidth / 7, strokeDasharray: [roadWidth, roadWidth] },
    { d: footways, stroke: palette.pathEdge, strokeWidth: pathWidth + 1.5 },
    { d: footways, stroke: palette.path, strokeWidth: pathWidth },
    { d: lines.steps, stroke: palette.steps, strokeWidth: pathWidth, strokeDasharray: "1 2", strokeLinecap: "butt" },
  ];
  return strokes.map((stroke, index) => (stroke.d ? <Path key={index} {...stroke} /> : null));
}
