import type { Point } from "@park/domain/geo/plane";
import type { Viewport } from "@park/domain/map/camera";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { LiveCamera } from "./use-live-camera";

interface MapGestureHandlers {
  onMove: () => void;
  /** Called as soon as a tap ends, even if it turns out to be half of a double tap. */
  onTouch: (point: Point) => void;
  /** Called after `onTouch`, when no second tap has followed. */
  onSingleTap: () => void;
  onLongPress: (point: Point) => void;
}

/** A finger may wander this many dp and still be tapping. */
export const TAP_SLOP = 10;

/** In a browser, Enter on a focused pin also arrives as a tap, somewhere else. */
function isKey(pointerType: PointerType): boolean {
  "worklet";
  return pointerType === PointerType.KEY;
}

export function useMapGestures(
  { pointAt, zoomedAt, jumpTo, glideTo, panBy, coast }: LiveCamera,
  { width, height }: Viewport,
  { onMove, onTouch, onSingleTap, onLongPress }: MapGestureHandlers,
) {
  const touched = useSharedValue<Point>({ x: 0, y: 0 });
  const fromMiddle = (x: number, y: number): Point => {
    "worklet";
    return { x: x - width / 2, y: y - height / 2 };
  };

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onStart(() => scheduleOnRN(onMove))
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => coast(velocityX, velocityY));

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onMove))
    .onChange(({ focalX, focalY, scaleChange }) => jumpTo(zoomedAt(fromMiddle(focalX, focalY), scaleChange)));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(3 * TAP_SLOP)
    .onStart(({ x, y, pointerType }) => {
      if (isKey(pointerType)) return;
      scheduleOnRN(onMove);
      glideTo(zoomedAt(fromMiddle(x, y), 2));
    });

  const touch = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    // The map may be gliding, so what counts is the ground that was under the finger when it came down.
    .onBegin(({ x, y }) => touched.set(pointAt(fromMiddle(x, y))))
    .onStart(({ pointerType }) => {
      if (!isKey(pointerType)) scheduleOnRN(onTouch, touched.get());
    });

  const singleTap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(({ pointerType }) => {
      if (!isKey(pointerType)) scheduleOnRN(onSingleTap);
    });

  const longPress = Gesture.LongPress()
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(onLongPress, pointAt(fromMiddle(x, y))));

  const taps = Gesture.Simultaneous(touch, Gesture.Exclusive(doubleTap, singleTap));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, taps);
}
