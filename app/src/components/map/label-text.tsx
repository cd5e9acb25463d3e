import { heightOf, widthOf } from "@park/domain/geo/box";
import { LABEL_LINE_HEIGHT, type MapLabel } from "@park/domain/map/label-layout";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { G, Text } from "react-native-svg";
import { useMapPalette } from "@/hooks/map/use-map-palette";

/** Spare width on each side, so that a name wider than its estimate is not cut off. */
export const LABEL_BLEED = 12;
const BASELINE = 11;

/** A name on the map. It is SVG because only that gives text a halo, which keeps it legible over trees and paths. */
export function LabelText({ label: { kind, lines, align, box } }: { label: MapLabel }) {
  const palette = useMapPalette();
  const { fontFamily, fontSize } = useTheme().fonts.labelSmall;
  const x = LABEL_BLEED + { start: 1, middle: widthOf(box) / 2, end: widthOf(box) - 1 }[align];
  const text = lines.map((line, index) => (
    <Text key={index} x={x} y={BASELINE + index * LABEL_LINE_HEIGHT}>
      {line}
    </Text>
  ));

  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={widthOf(box) + 2 * LABEL_BLEED} height={heightOf(box) + 1}>
        <G fontFamily={fontFamily} fontSize={fontSize} textAnchor={align} letterSpacing={kind === "zone" ? 1.5 : 0}>
          <G stroke={palette.halo} strokeWidth={3} strokeLinejoin="round">
            {text}
          </G>
          <G fill={palette.labels[kind]}>{text}</G>
        </G>
      </Svg>
    </View>
  );
}
