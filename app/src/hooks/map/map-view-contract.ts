import type { Point } from "@park/domain/geo/plane";
import type { Camera, CameraLimits, Cover, Viewport } from "@park/domain/map/camera";
import type { MapLabel } from "@park/domain/map/label-layout";
import type { ParkGround } from "@park/domain/map/park-ground";
import type { PlacedPin } from "@park/domain/map/pin-layout";
import type { Ref } from "react";

export interface MapLine<Position = Point> {
  kind: "route" | "itinerary";
  points: Position[];
}

/** Everything over the ground, in the park's plane, already clustered and cut to what the camera sees. */
export interface MapScene {
  pins: PlacedPin[];
  labels: MapLabel[];
  lines: MapLine[];
  visitor: (Point & { accuracyM: number }) | null;
}

export interface MapViewHandle {
  glideTo: (camera: Camera) => void;
}

/** The props of the Google view and the drawn view. Both only draw and report touches; `ParkMap` decides the rest. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  ground: ParkGround;
  scene: MapScene;
  viewport: Viewport;
  cover: Cover;
  /** Where the view starts, and after that what it last reported. */
  camera: Camera;
  limits: CameraLimits;
  onCameraChange: (camera: Camera) => void;
  /** The visitor has begun to move the map. */
  onGesture: () => void;
  onPressPin: (pin: PlacedPin) => void;
  onPressGround: (point: Point) => void;
  onLongPress: (point: Point) => void;
}
