import { distanceBetween, type Point } from "@park/domain/geo/plane";
import { useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { TAP_SLOP } from "@/hooks/map/use-map-gestures";

const locate = ({ nativeEvent }: GestureResponderEvent): Point => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

/**
 * Lies beneath the map, and takes the taps that come before the map can. It reports them in dp from its top left corner.
 * It is no `Pressable`, because a browser sends no click if the map appears while the finger is down.
 */
export function EarlyTapCatcher({ onTap }: { onTap: (point: Point) => void }) {
  const start = useRef<Point>({ x: 0, y: 0 });
  return (
    <View
      testID="early-tap-catcher"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => void (start.current = locate(event))}
      onResponderRelease={(event) => distanceBetween(start.current, locate(event)) <= TAP_SLOP && onTap(start.current)}
    />
  );
}
