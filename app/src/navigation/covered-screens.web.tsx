import { type Theme, useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { type CSSProperties, type PropsWithChildren, useState } from "react";

/** Any other presentation takes the screen beneath out of the layout, and going back must then lay it out afresh. */
export function coveringOptions({ colors }: Theme): NativeStackNavigationOptions {
  return { presentation: "transparentModal", contentStyle: { backgroundColor: colors.background } };
}

const FRAME: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  minHeight: 0,
  containIntrinsicSize: "auto none",
  // The navigator switches this on the parent, which would restyle everything inside.
  pointerEvents: "auto",
};
const LAID_OUT_AHEAD: CSSProperties = { ...FRAME, visibility: "hidden" };
const KEPT_AS_LEFT: CSSProperties = { ...FRAME, contentVisibility: "hidden" };

/** Out of sight and of the keyboard's reach, but with its layout ready, so that showing it only has to paint. */
export function HiddenWhileCovered({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);

  const hidden = wasShown ? KEPT_AS_LEFT : LAID_OUT_AHEAD;
  return <div style={isFocused ? FRAME : hidden}>{children}</div>;
}
