import { AccessibilityInfo, type HostInstance } from "react-native";

/** React hands out a new view's ref before the native view exists. */
const NATIVE_MOUNT_MS = 150;

/** Queues the announcement. Otherwise iOS would cut off the name of the control that caused it. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Moves the screen reader to a view. Call the result when the view goes; a phone gives the focus back by itself. */
export function lendFocus(view: HostInstance): () => void {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, "focus"), NATIVE_MOUNT_MS);
  return () => clearTimeout(timer);
}
