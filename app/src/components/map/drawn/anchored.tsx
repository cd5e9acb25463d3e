import type { Point } from "@park/domain/geo/plane";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

interface AnchoredProps extends Point {
  scale: SharedValue<number>;
  /** Where the content's top left corner lies, in dp from the point. */
  left: number;
  top: number;
  children: ReactNode;
}

/** Holds its content on a point of the park at a constant size. It follows the zoom alone, so a pan costs it nothing. */
export function Anchored({ x, y, scale, left, top, children }: AnchoredProps) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(x * scale.get()) }, { translateY: Math.round(y * scale.get()) }],
  }));
  return <Animated.View style={[styles.anchor, { left, top }, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", pointerEvents: "box-none" },
});
