import type { Point } from "@park/domain/geo/plane";
import { visibleBox } from "@park/domain/map/camera";
import { findOverviewTile, findTiles } from "@park/domain/map/ground-tiles";
import { findPinAt } from "@park/domain/map/pin-layout";
import { startTransition, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { MAP_SURFACE_STYLE, PAN_LAYER_STYLE } from "@/constants/browser-styles";
import { useLiveCamera } from "@/hooks/map/use-live-camera";
import { useMapGestures } from "@/hooks/map/use-map-gestures";
import { useMapPalette } from "@/hooks/map/use-map-palette";
import { useWheelZoom } from "@/hooks/map/use-wheel-zoom";
import type { MapViewProps } from "@/hooks/map/map-view-contract";
import { DrawnLabel, DrawnPin } from "./drawn-pin";
import { AccuracyDisc, DrawnVisitor } from "./drawn-visitor";
import { GroundTile } from "./ground-tile";

/** Tiles are drawn this many dp past the edges, ahead of a pan. */
const TILE_MARGIN = 96;

/** The park drawn from its own content. A pan moves one layer; React draws only what newly comes into reach. */
export function DrawnMapView({ ref, ground, scene, viewport, camera, limits, ...on }: MapViewProps) {
  const palette = useMapPalette();
  const surface = useRef<View>(null);
  const live = useLiveCamera(camera, limits, on.onCameraChange);
  const { offsetX, offsetY, scale } = live;
  const { visitor } = scene;
  // The first frame shows the pins on one coarse tile of the whole park. The detailed tiles, which are slow, follow.
  const [isSharp, setIsSharp] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsSharp(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  const tiles = isSharp ? findTiles(visibleBox(camera, viewport, TILE_MARGIN), camera.scale) : [];

  // Handlers that never change, so that a pan re-renders no pin and rebuilds no gesture.
  const activate = useLatestCallback(on.onPressPin);
  // A tap on a pin counts at once. A tap on the ground waits, in case it is a double tap to zoom.
  const touchedGround = useRef<Point>(null);
  const onTouch = useLatestCallback((point: Point) => {
    const pin = findPinAt(scene.pins, point, scale.get());
    touchedGround.current = pin ? null : point;
    if (pin) on.onPressPin(pin);
  });
  const onSingleTap = useLatestCallback(() => touchedGround.current && on.onPressGround(touchedGround.current));
  const onMove = useLatestCallback(on.onGesture);
  const onLongPress = useLatestCallback(on.onLongPress);

  const gesture = useMapGestures(live, viewport, { onMove, onTouch, onSingleTap, onLongPress });
  useWheelZoom(surface, live, onMove);
  useImperativeHandle(ref, () => ({ glideTo: live.glideTo }));

  const panned = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(offsetX.get()) }, { translateY: Math.round(offsetY.get()) }],
  }));
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="drawn-map"
        style={[styles.surface, MAP_SURFACE_STYLE, { backgroundColor: palette.outside }]}
      >
        <Animated.View style={[styles.middle, PAN_LAYER_STYLE, panned]}>
          <Animated.View aria-hidden style={[styles.ground, zoomed]}>
            <GroundTile {...findOverviewTile(ground)} ground={ground} lines={scene.lines} plain />
            {tiles.map((tile) => (
              <GroundTile key={`${tile.x} ${tile.y} ${tile.meters}`} {...tile} ground={ground} lines={scene.lines} />
            ))}
            {visitor && <AccuracyDisc {...visitor} />}
          </Animated.View>
          {scene.labels.map((label) => (
            <DrawnLabel key={label.id} label={label} scale={scale} />
          ))}
          {scene.pins.map((pin) => (
            <DrawnPin key={pin.id} pin={pin} scale={scale} onActivate={activate} />
          ))}
          {visitor && <DrawnVisitor x={visitor.x} y={visitor.y} scale={scale} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
  middle: { position: "absolute", left: "50%", top: "50%" },
  ground: { position: "absolute", pointerEvents: "none" },
});
