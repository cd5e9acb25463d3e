import { drawTile, plantTile, TILE_UNITS, traceInTile, type Tile } from "@park/domain/map/ground-tiles";
import type { ParkGround } from "@park/domain/map/park-ground";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { TILE_LAYER_STYLE } from "@/constants/browser-styles";
import { MAP_INK } from "@/constants/map-pins";
import { useMapPalette } from "@/hooks/map/use-map-palette";
import type { MapLine } from "@/hooks/map/map-view-contract";
import { TileArea } from "./tile-area";
import { TileScenery } from "./tile-scenery";
import { TileWays } from "./tile-ways";

/** Tiles overlap a little, or hairlines would show between them. */
const SIDE = TILE_UNITS + 1;
const WHOLE_TILE = `M-1 -1H${SIDE + 1}V${SIDE + 1}H-1Z`;

interface GroundTileProps extends Tile {
  ground: ParkGround;
  lines: MapLine[];
  /** For a tile that is blown up and seen only for a moment: no small areas, and no scenery, which would look huge. */
  plain?: boolean;
}

/** One square of the illustrated map, with any route that crosses it. It lays itself out in meters. */
export function GroundTile({ x, y, meters, ground, lines, plain = false }: GroundTileProps) {
  return (
    <View style={[styles.tile, { transform: [{ translateX: x }, { translateY: y }, { scale: meters / TILE_UNITS }] }]}>
      <Svg width={SIDE} height={SIDE}>
        <G {...TILE_LAYER_STYLE} fill="none" fillRule="evenodd" strokeLinecap="round" strokeLinejoin="round">
          <Terrain x={x} y={y} meters={meters} ground={ground} plain={plain} />
          {lines.map(({ kind, points }, index) => (
            <RouteLine key={index} kind={kind} trace={traceInTile({ x, y, meters }, points)} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

function Terrain({ x, y, meters, ground, plain }: Omit<GroundTileProps, "lines">) {
  const palette = useMapPalette();
  const tile = { x, y, meters };
  const drawing = drawTile(ground, tile, plain ? "rough" : "fine");

  return (
    <>
      <Path d={WHOLE_TILE} fill={palette.outside} />
      <Path d={drawing.grounds} fill={palette.grounds} />
      {drawing.areas.map((area) => (
        <TileArea key={area.layer} area={area} unitsPerMeter={drawing.unitsPerMeter} palette={palette} />
      ))}
      <Path d={drawing.grounds} stroke={palette.hedge} strokeWidth={3} />
      <TileWays drawing={drawing} palette={palette} />
      {!plain && <TileScenery scenery={plantTile(ground, tile)} palette={palette} />}
      <Path d={WHOLE_TILE + drawing.grounds} fill={palette.veil} />
    </>
  );
}

function RouteLine({ kind, trace }: { kind: MapLine["kind"]; trace: string }) {
  if (!trace) return null;
  return (
    <>
      <Path d={trace} stroke={MAP_INK.rim} strokeWidth={8} />
      <Path d={trace} stroke={MAP_INK[kind]} strokeWidth={5} testID={`${kind}-line`} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: "absolute", width: SIDE, height: SIDE, transformOrigin: "left top" },
});
