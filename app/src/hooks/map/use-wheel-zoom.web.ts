import { useEffect, useEffectEvent, type RefObject } from "react";
import type { View } from "react-native";
import type { LiveCamera } from "./use-live-camera";

/** How much scrolling doubles the scale. A trackpad's pinch arrives as fine wheel events with Ctrl held. */
const PIXELS_PER_DOUBLING = { wheel: 300, pinch: 70 };

export function useWheelZoom(surface: RefObject<View | null>, camera: LiveCamera, onMove: () => void): void {
  const zoom = useEffectEvent((event: WheelEvent, { x, y, width, height }: DOMRect) => {
    event.preventDefault();
    onMove();
    const focus = { x: event.clientX - x - width / 2, y: event.clientY - y - height / 2 };
    const doublings = -event.deltaY / PIXELS_PER_DOUBLING[event.ctrlKey ? "pinch" : "wheel"];
    camera.jumpTo(camera.zoomedAt(focus, 2 ** doublings));
  });

  useEffect(() => {
    const element = surface.current;
    if (!(element instanceof HTMLElement)) return;
    const listener = (event: WheelEvent) => zoom(event, element.getBoundingClientRect());
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, [surface]);
}
