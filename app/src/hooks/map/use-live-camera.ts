import type { Point } from "@park/domain/geo/plane";
import type { Camera, CameraLimits } from "@park/domain/map/camera";
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const GLIDE = { duration: 380, easing: Easing.out(Easing.cubic) };
/** The camera is reported to React once it has rested this long, and during a pan each time it has moved this far. */
const REST_MS = 80;
const REPORT_DP = 64;

export type LiveCamera = ReturnType<typeof useLiveCamera>;

/**
 * The drawn map's camera from frame to frame, kept off the React thread. A point of the park shows at
 * `point * scale + offset` from the middle of the view, and every focus is measured from that middle too.
 */
export function useLiveCamera(initial: Camera, limits: CameraLimits, onChange: (camera: Camera) => void) {
  const scale = useSharedValue(initial.scale);
  const offsetX = useSharedValue(-initial.x * initial.scale);
  const offsetY = useSharedValue(-initial.y * initial.scale);
  const reported = useSharedValue(initial);
  const restTimer = useSharedValue<ReturnType<typeof setTimeout> | undefined>(undefined);
  const { bounds, minScale, maxScale } = limits;

  useAnimatedReaction(
    () => ({ x: -offsetX.get() / scale.get(), y: -offsetY.get() / scale.get(), scale: scale.get() }),
    (camera, previous) => {
      if (!previous) return;
      const report = () => {
        reported.set(camera);
        scheduleOnRN(onChange, camera);
      };
      const isPanning = camera.scale === previous.scale;
      const moved = Math.hypot(camera.x - reported.get().x, camera.y - reported.get().y) * camera.scale;
      clearTimeout(restTimer.get());
      if (isPanning && moved > REPORT_DP) report();
      else restTimer.set(setTimeout(report, REST_MS));
    },
    [onChange],
  );

  /**
   * Widens the range to include the current offset, so that a camera aimed out of bounds does not jump at the first
   * touch.
   */
  const offsetRange = (offset: number, min: number, max: number): [number, number] => {
    "worklet";
    return [Math.min(offset, -max * scale.get()), Math.max(offset, -min * scale.get())];
  };

  const pointAt = (focus: Point): Point => {
    "worklet";
    return { x: (focus.x - offsetX.get()) / scale.get(), y: (focus.y - offsetY.get()) / scale.get() };
  };

  /** The camera after zooming by a factor while the ground under the focus stays put. */
  const zoomedAt = (focus: Point, factor: number): Camera => {
    "worklet";
    const { x, y } = pointAt(focus);
    const next = clamp(scale.get() * factor, minScale, maxScale);
    return {
      x: clamp(x - focus.x / next, bounds.minX, bounds.maxX),
      y: clamp(y - focus.y / next, bounds.minY, bounds.maxY),
      scale: next,
    };
  };

  const jumpTo = (camera: Camera) => {
    "worklet";
    scale.set(camera.scale);
    offsetX.set(-camera.x * camera.scale);
    offsetY.set(-camera.y * camera.scale);
  };

  const glideTo = (camera: Camera) => {
    "worklet";
    scale.set(withTiming(camera.scale, GLIDE));
    offsetX.set(withTiming(-camera.x * camera.scale, GLIDE));
    offsetY.set(withTiming(-camera.y * camera.scale, GLIDE));
  };

  const panBy = (x: number, y: number) => {
    "worklet";
    cancelAnimation(scale);
    offsetX.set(clamp(offsetX.get() + x, ...offsetRange(offsetX.get(), bounds.minX, bounds.maxX)));
    offsetY.set(clamp(offsetY.get() + y, ...offsetRange(offsetY.get(), bounds.minY, bounds.maxY)));
  };

  const coast = (velocityX: number, velocityY: number) => {
    "worklet";
    offsetX.set(withDecay({ velocity: velocityX, clamp: offsetRange(offsetX.get(), bounds.minX, bounds.maxX) }));
    offsetY.set(withDecay({ velocity: velocityY, clamp: offsetRange(offsetY.get(), bounds.minY, bounds.maxY) }));
  };

  return { scale, offsetX, offsetY, pointAt, zoomedAt, jumpTo, glideTo, panBy, coast };
}
