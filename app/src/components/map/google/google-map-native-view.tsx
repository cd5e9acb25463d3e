import type { Camera } from "@park/domain/map/camera";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { useTheme } from "react-native-paper";
import { MAP_INK } from "@/constants/map-pins";
import { useReducedMotion } from "@/hooks/ui/use-reduced-motion";
import type { MapViewProps } from "@/hooks/map/map-view-contract";
import { fromCoordinate, fromRegion, toCoordinate, toRegion } from "./google-geometry";
import { GoogleGround } from "./google-ground-native-view";
import { GoogleLabel, GooglePin, GoogleVisitor } from "./google-markers-native-view";

/** The library reports no failure, so a map that has not loaded by now has failed. */
const LOAD_TIMEOUT_MS = 10_000;
const GLIDE_MS = 380;
/** Google's own places would compete with the park's pins. */
const WITHOUT_PLACES = [{ featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] }];

export function GoogleMapView({
  ref,
  ground,
  scene,
  viewport,
  cover,
  camera,
  ...on
}: MapViewProps & { onFail: () => void }) {
  const { plane } = ground;
  const { dark } = useTheme();
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(plane, camera, viewport, cover.bottom));
  const [hasLoaded, setHasLoaded] = useState(false);

  // A move made before the map is ready is lost, so the latest one waits for it.
  const pendingMove = useRef<Camera | null>(null);
  const [isReady, setIsReady] = useState(false);
  const move = (target: Camera) =>
    map.current?.animateToRegion(toRegion(plane, target, viewport, cover.bottom), glideMs);
  function glideTo(target: Camera) {
    if (isReady) move(target);
    else pendingMove.current = target;
  }
  const makePendingMove = useEffectEvent(() => pendingMove.current && move(pendingMove.current));
  useEffect(() => {
    if (isReady) makePendingMove();
  }, [isReady]);
  useImperativeHandle(ref, () => ({ glideTo }));

  const fail = useEffectEvent(on.onFail);
  useEffect(() => {
    if (hasLoaded) return;
    const timer = setTimeout(() => fail(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  // Google drops taps until it is ready, so until then they pass through to `EarlyTapCatcher`.
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isReady ? "auto" : "none" }]} collapsable={false}>
      <MapView
        ref={map}
        testID="google-map"
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        // Google's terms ask that its logo stays in sight.
        mapPadding={{ top: 0, left: 0, right: 0, bottom: cover.bottom }}
        customMapStyle={WITHOUT_PLACES}
        userInterfaceStyle={dark ? "dark" : "light"}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => setHasLoaded(true)}
        onRegionChangeStart={(_, { isGesture }) => isGesture && on.onGesture()}
        onRegionChangeComplete={(region) => on.onCameraChange(fromRegion(plane, region, viewport, cover.bottom))}
        onPress={({ nativeEvent: { action, coordinate } }) =>
          action !== "marker-press" && on.onPressGround(fromCoordinate(plane, coordinate))
        }
        onLongPress={({ nativeEvent }) => on.onLongPress(fromCoordinate(plane, nativeEvent.coordinate))}
      >
        <GoogleGround ground={ground} />
        {scene.lines.map(({ kind, points }, index) => (
          <Polyline
            key={`${kind} ${index}`}
            testID={`${kind}-line`}
            coordinates={points.map((point) => toCoordinate(plane, point))}
            strokeColor={MAP_INK[kind]}
            strokeWidth={5}
            zIndex={2}
          />
        ))}
        {scene.labels.map((label) => (
          <GoogleLabel key={`label ${label.id}`} plane={plane} label={label} />
        ))}
        {scene.pins.map((pin) => (
          <GooglePin key={pin.id} plane={plane} pin={pin} onPress={on.onPressPin} />
        ))}
        {scene.visitor && <GoogleVisitor plane={plane} visitor={scene.visitor} />}
      </MapView>
    </View>
  );
}
