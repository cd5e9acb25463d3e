import type { TileDrawing } from "@park/domain/map/ground-tiles";
import { G, Path } from "react-native-svg";
import type { MapPalette } from "@/constants/map-palette";

type Area = TileDrawing["areas"][number];

interface TileAreaProps {
  area: Area;
  unitsPerMeter: number;
  palette: MapPalette;
}

export function TileArea({ area: { kind, layer, outline }, unitsPerMeter, palette }: TileAreaProps) {
  const oneOf = (colors: string[]) => colors[layer % colors.length];

  switch (kind) {
    case "zone":
      return <Path d={outline} fill={oneOf(palette.zones)} />;
    case "clearing":
      return <Path d={outline} fill={oneOf(palette.clearings)} />;
    case "water":
      return <Path d={outline} fill={palette.water} stroke={palette.shore} strokeWidth={1 + unitsPerMeter} />;
    case "plaza":
      return <Path d={outline} fill={palette.plaza} stroke={palette.pathEdge} />;
    case "parking":
      return <Path d={outline} fill={palette.parking} stroke={palette.roadEdge} />;
    case "enclosure":
      return (
        <>
          <Path d={outline} fill={oneOf(palette.enclosures)} stroke={palette.fence} strokeWidth={0.7} />
          {unitsPerMeter >= 1 && <Path d={outline} stroke={palette.fence} strokeWidth={2.4} strokeDasharray="0.1 7" />}
        </>
      );
    case "building":
      // A darker copy of the outline, drawn a little lower, looks like the walls under a roof.
      return (
        <>
          <G transform={`translate(0 ${Math.min(1.6 * unitsPerMeter, 6)})`}>
            <Path d={outline} fill={palette.wall} stroke={palette.wall} strokeWidth={0.7} />
          </G>
          <Path d={outline} fill={oneOf(palette.roofs)} stroke={palette.wall} strokeWidth={0.7} />
        </>
      );
    default:
      return <Path d={outline} fill={palette[kind]} />;
  }
}
