import type { Point } from "@park/domain/geo/plane";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { MAP_INK } from "@/constants/map-pins";
import { useHeading } from "@/hooks/map/use-heading";
import { VISITOR_DOT_SIZE, VisitorDot } from "../visitor-dot";
import { Anchored } from "./anchored";

const DISC_SIZE = 200;

export function DrawnVisitor({ x, y, scale }: Point & { scale: SharedValue<number> }) {
  const heading = useHeading();
  return (
    <Anchored x={x} y={y} scale={scale} left={-VISITOR_DOT_SIZE / 2} top={-VISITOR_DOT_SIZE / 2}>
      <VisitorDot heading={heading} />
    </Anchored>
  );
}

/** It zooms with the ground, so its size is in meters. */
export function AccuracyDisc({ x, y, accuracyM }: Point & { accuracyM: number }) {
  const transform = [{ translateX: x }, { translateY: y }, { scale: (2 * accuracyM) / DISC_SIZE }];
  return <View style={[styles.disc, { transform }]} />;
}

const styles = StyleSheet.create({
  disc: {
    position: "absolute",
    left: -DISC_SIZE / 2,
    top: -DISC_SIZE / 2,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: MAP_INK.accuracy,
  },
});
