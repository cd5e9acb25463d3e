import type { RefObject } from "react";
import type { View } from "react-native";
import type { LiveCamera } from "./use-live-camera";

/** Only browsers have a wheel. */
export const useWheelZoom: (surface: RefObject<View | null>, camera: LiveCamera, onMove: () => void) => void = () => {};
