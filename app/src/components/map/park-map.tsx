import type { LatLng } from "@park/domain/geo/lat-lng";
import type { Point } from "@park/domain/geo/plane";
import type { Cover, Viewport } from "@park/domain/map/camera";
import { getParkGround } from "@park/domain/map/park-ground";
import { canPart, findPinAt, type PlacedPin } from "@park/domain/map/pin-layout";
import { startTransition, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { GAP, GUTTER, RADIUS } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import type { MapViewProps } from "@/hooks/map/map-view-contract";
import { useMapCamera, type Shot } from "@/hooks/map/use-map-camera";
import { useMapPalette } from "@/hooks/map/use-map-palette";
import { useMapProvider } from "@/hooks/map/use-map-provider";
import { useMapScene, type MapContent } from "@/hooks/map/use-map-scene";
import { useColors } from "@/hooks/ui/use-colors";
import { MutedText } from "../ui/muted-text";
import { DrawnMapView } from "./drawn/drawn-map-view";
import { EarlyTapCatcher } from "./early-tap-catcher";
import { GoogleMapView } from "./google/google-map-native-view";
import { MapButton } from "./map-button";

interface Props {
  content: MapContent;
  shot: Shot | null;
  /** How much the controls hide. The first view is fitted to the rest, so the map waits until they are measured. */
  cover?: Cover | "unmeasured";
  hasZoomButtons?: boolean;
  /** Goes in the corner, beneath the zoom buttons. */
  button?: ReactNode;
  /** The visitor has moved the map, so the caller should clear `shot`. */
  onMove?: () => void;
  onPressPin?: (id: string) => void;
  /** A cluster whose places are too close together to be shown apart at any zoom. */
  onPressStack?: (ids: string[]) => void;
  onPressGround?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
}

const UNCOVERED = { top: 0, bottom: 0 };

/** The park's map, on Google Maps where that works and drawn from the park's own content everywhere else. */
export function ParkMap({ cover = UNCOVERED, ...props }: Props) {
  const palette = useMapPalette();
  const [viewport, setViewport] = useState<Viewport>();
  const [earlyTap, setEarlyTap] = useState<Point>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // In a browser a hidden screen measures zero. Keeping the last size keeps the camera.
    if (height === 0 || (width === viewport?.width && height === viewport.height)) return;
    // Drawing the park is slow. As a transition, it lets other taps be answered meanwhile.
    startTransition(() => setViewport({ width, height }));
  }

  return (
    <View testID="park-map" style={[styles.map, { backgroundColor: palette.outside }]} onLayout={measure}>
      <EarlyTapCatcher onTap={setEarlyTap} />
      {viewport && cover !== "unmeasured" && (
        <MeasuredMap {...props} cover={cover} viewport={viewport} earlyTap={earlyTap} />
      )}
    </View>
  );
}

function MeasuredMap({
  content,
  shot,
  cover,
  viewport,
  earlyTap,
  hasZoomButtons,
  button,
  ...on
}: Props & { cover: Cover; viewport: Viewport; earlyTap?: Point }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { parkInfo, mapPoints } = useParkContent();
  const ground = getParkGround(parkInfo, mapPoints);
  const { usesGoogle, onGoogleFail } = useMapProvider();
  const { view, camera, limits, report, zoomBy, zoomInto } = useMapCamera(ground, content.pins, viewport, cover, shot);
  const scene = useMapScene(ground, content, camera, viewport);

  function zoom(factor: number) {
    on.onMove?.();
    zoomBy(factor);
  }

  function pressPin(pin: PlacedPin) {
    const members = [pin, ...pin.others];
    if (members.length === 1) return on.onPressPin?.(pin.id);
    if (!canPart(members, limits.maxScale)) return on.onPressStack?.(members.map(({ id }) => id));
    on.onMove?.();
    zoomInto(members);
  }

  const pressGround = (point: Point) => on.onPressGround?.(ground.plane.toLatLng(point));

  // A tap that came before the map could take it counts as a tap on what the map shows there.
  const replayTap = useEffectEvent(({ x, y }: Point) => {
    const point = {
      x: camera.x + (x - viewport.width / 2) / camera.scale,
      y: camera.y + (y - viewport.height / 2) / camera.scale,
    };
    const pin = findPinAt(scene.pins, point, camera.scale);
    if (pin) pressPin(pin);
    else pressGround(point);
  });
  useEffect(() => {
    if (earlyTap) replayTap(earlyTap);
  }, [earlyTap]);

  const viewProps: Omit<MapViewProps, "ref"> = {
    ground,
    scene,
    viewport,
    cover,
    camera,
    limits,
    onCameraChange: report,
    onGesture: () => on.onMove?.(),
    onPressPin: pressPin,
    onPressGround: pressGround,
    onLongPress: (point) => on.onLongPress?.(ground.plane.toLatLng(point)),
  };

  return (
    <>
      {usesGoogle ? (
        <GoogleMapView ref={view} {...viewProps} onFail={onGoogleFail} />
      ) : (
        <DrawnMapView ref={view} {...viewProps} />
      )}
      <View style={[styles.corner, { bottom: cover.bottom + GAP.tiny }]}>
        <View style={styles.buttons}>
          {hasZoomButtons && <MapButton repeatable icon="plus" label={t("map.zoomIn")} onPress={() => zoom(2)} />}
          {hasZoomButtons && <MapButton repeatable icon="minus" label={t("map.zoomOut")} onPress={() => zoom(1 / 2)} />}
          {button}
        </View>
        {parkInfo.attribution && (
          <MutedText
            variant="bodySmall"
            maxFontSizeMultiplier={1.2}
            style={[styles.credit, { backgroundColor: colors.surface }]}
          >
            {parkInfo.attribution}
          </MutedText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  // The left corner stays free for Google's logo.
  corner: { position: "absolute", left: 80, right: GAP.tiny, alignItems: "flex-end", pointerEvents: "box-none" },
  buttons: { alignItems: "center", gap: GAP.small, margin: GUTTER - GAP.tiny, pointerEvents: "box-none" },
  credit: { paddingHorizontal: GAP.tiny, borderRadius: RADIUS, pointerEvents: "none" },
});
