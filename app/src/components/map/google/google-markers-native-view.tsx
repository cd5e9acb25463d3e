import { heightOf, widthOf } from "@park/domain/geo/box";
import type { Plane } from "@park/domain/geo/plane";
import type { MapLabel } from "@park/domain/map/label-layout";
import { isRinged, type PlacedPin } from "@park/domain/map/pin-layout";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Marker, type MapMarkerProps } from "react-native-maps";
import { useTheme } from "react-native-paper";
import { MAP_INK } from "@/constants/map-pins";
import { useHeading } from "@/hooks/map/use-heading";
import { usePinDescription } from "@/hooks/map/use-pin-description";
import { LABEL_BLEED, LabelText } from "../label-text";
import type { MapScene } from "@/hooks/map/map-view-contract";
import { PIN_BLEED, PinFace } from "../pin-face";
import { VisitorDot } from "../visitor-dot";
import { toCoordinate } from "./google-geometry";
import { PIN_IMAGES } from "./pin-images";

const CENTER = { x: 0.5, y: 0.5 };
const Z_INDEX = { label: 1, pin: 2, emphasized: 3, visitor: 4 };
/** Long enough for a picture to load from the phone's storage. */
const SNAPSHOT_MS = 1500;

/** A plain pin is a ready-made image, the sturdiest kind of marker. Only what no image can hold is a view. */
export function GooglePin({
  plane,
  pin,
  onPress,
}: {
  plane: Plane;
  pin: PlacedPin;
  onPress: (pin: PlacedPin) => void;
}) {
  const marker = {
    testID: `pin-${pin.kind}`,
    accessibilityLabel: usePinDescription(pin),
    coordinate: toCoordinate(plane, pin),
    anchor: CENTER,
    zIndex: pin.emphasis ? Z_INDEX.emphasized : Z_INDEX.pin,
    onPress: () => onPress(pin),
  };
  const additions = [pin.imageUrl, pin.number, pin.others.length, isRinged(pin)];
  if (!additions.some(Boolean)) return <Marker {...marker} image={PIN_IMAGES[pin.kind]} tracksViewChanges={false} />;

  return (
    <SnapshotMarker {...marker} look={additions.join()}>
      <View style={styles.bleed}>
        <PinFace pin={pin} />
      </View>
    </SnapshotMarker>
  );
}

export function GoogleLabel({ plane, label }: { plane: Plane; label: MapLabel }) {
  const { dark } = useTheme();
  const { box, lines, align } = label;
  const width = widthOf(box) + 2 * LABEL_BLEED;

  // An anchor must lie inside its marker, so the view is padded out to reach the point.
  const left = box.minX - LABEL_BLEED;
  const padding = {
    paddingLeft: Math.max(left, 0),
    paddingRight: Math.max(-left - width, 0),
    paddingTop: Math.max(box.minY, 0),
    paddingBottom: Math.max(-box.maxY, 0),
  };
  const anchor = {
    x: (padding.paddingLeft - left) / (padding.paddingLeft + width + padding.paddingRight),
    y: (padding.paddingTop - box.minY) / (padding.paddingTop + heightOf(box) + padding.paddingBottom),
  };

  return (
    <SnapshotMarker
      coordinate={toCoordinate(plane, label)}
      anchor={anchor}
      zIndex={Z_INDEX.label}
      tappable={false}
      look={[...lines, align, box.minX, box.minY, dark].join()}
    >
      <View style={padding}>
        <LabelText label={label} />
      </View>
    </SnapshotMarker>
  );
}

export function GoogleVisitor({ plane, visitor }: { plane: Plane; visitor: NonNullable<MapScene["visitor"]> }) {
  const heading = useHeading();
  const coordinate = toCoordinate(plane, visitor);
  return (
    <>
      <Circle center={coordinate} radius={visitor.accuracyM} fillColor={MAP_INK.accuracy} strokeWidth={0} />
      <SnapshotMarker
        coordinate={coordinate}
        anchor={CENTER}
        rotation={heading ?? 0}
        zIndex={Z_INDEX.visitor}
        tappable={false}
        look={heading === null ? "dot" : "beam"}
      >
        <VisitorDot heading={heading === null ? null : 0} />
      </SnapshotMarker>
    </>
  );
}

/** Google redraws a tracked view on every frame, so tracking runs only briefly after its `look` changes. */
function SnapshotMarker({ look, children, ...marker }: MapMarkerProps & { look: string }) {
  const [captured, setCaptured] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setCaptured(look), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker {...marker} tracksViewChanges={captured !== look}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  bleed: { padding: PIN_BLEED },
});
