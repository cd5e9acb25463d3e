import { AccessibilityInfo, type HostInstance } from "react-native";

/** Queued, or on iOS it would cut off the name of the control that caused it. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Moves the screen reader to a view. A browser's twin returns what gives the focus back; a phone does that itself. */
export function lendFocus(view: HostInstance): (() => void) | void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
