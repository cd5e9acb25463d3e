import { toPathData } from "@park/domain/map/ground-tiles";
import type { Plant, SceneryKind } from "@park/domain/map/scenery";
import { Path } from "react-native-svg";
import type { MapPalette } from "@/constants/map-palette";

const FILLS = ["shade", "trunk", "needles", "leaves", "dryLeaves", "sunlitLeaves", "rock"] as const;
const STROKES = ["wave", "hedge"] as const;
type Paint = (typeof FILLS)[number] | (typeof STROKES)[number];

/** Each picture as relative path data from its middle, one piece for each color of the palette that it uses. */
const PICTURES: Record<SceneryKind, Partial<Record<Paint, string>>> = {
  oak: {
    shade: "m-5 7a6 2 0 1 0 12 0a6 2 0 1 0-12 0",
    trunk: "m-1 1h2v6h-2z",
    leaves: "m-4 3.5a4 4 0 0 1-1.5-7.3a5.6 5.6 0 0 1 11 0a4 4 0 0 1-1.5 7.3z",
    sunlitLeaves: "m-4.2-3.4a3.2 3.2 0 1 1 6.4-1.2a3.2 3.2 0 0 1-6.4 1.2",
  },
  pine: {
    shade: "m-4 7a5 1.8 0 1 0 10 0a5 1.8 0 1 0-10 0",
    trunk: "m-0.9 3h1.8v4h-1.8z",
    needles: "m0-10l4 6.5h-1.7l3.7 7.5h-12l3.7-7.5h-1.7z",
  },
  acacia: {
    shade: "m-6 6a7 1.7 0 1 0 14 0a7 1.7 0 1 0-14 0",
    trunk: "m-0.8 6v-4l-3-4.5h1.4l2.4 3.2l2.4-3.2h1.4l-3 4.5v4z",
    dryLeaves: "m-8.5-2q0.5-3 4-3.3q4.5-3.4 9 0q3.5 0.3 4 3.3z",
  },
  bush: { sunlitLeaves: "m-5 3a2.6 2.6 0 0 1 1.8-4.4a3.3 3.3 0 0 1 6.4 0a2.6 2.6 0 0 1 1.8 4.4z" },
  rock: { rock: "m-4 2l1.5-3.5l3-1l2.5 2l1 2.5z" },
  tuft: { hedge: "m-1.5 2l-1.2-2.8m2.7 2.8v-4m1.5 4l1.2-2.8" },
  wave: { wave: "m-6 0q1.5 2 3 0q1.5 2 3 0q1.5 2 3 0q1.5 2 3 0" },
};

interface TileSceneryProps {
  scenery: Plant[];
  palette: MapPalette;
}

/** All of a tile's trees, rocks and waves, as one path for each color. */
export function TileScenery({ scenery, palette }: TileSceneryProps) {
  const piecesIn = (paint: Paint) =>
    scenery.map((item) => PICTURES[item.kind][paint] && toPathData([item]) + PICTURES[item.kind][paint]).join("");

  return (
    <>
      {STROKES.map((paint) => (
        <Path key={paint} d={piecesIn(paint)} stroke={palette[paint]} strokeWidth={0.9} />
      ))}
      {FILLS.map((paint) => (
        <Path key={paint} d={piecesIn(paint)} fill={palette[paint]} fillRule="nonzero" />
      ))}
    </>
  );
}
