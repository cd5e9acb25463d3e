import type { HostInstance } from "react-native";

/** A browser reads out what has the role of a status or an alert by itself. */
export function announce(): void {}

/** Moves the keyboard to a view, unless a field beside it has taken it. The result gives it back. */
export function lendFocus(view: HostInstance): () => void {
  const opener = document.activeElement;
  if (!opener?.closest("[role=dialog]")) view.focus();
  // The control that opened the view cannot take the focus until after the next render.
  return () => requestAnimationFrame(() => opener instanceof HTMLElement && opener.focus());
}
