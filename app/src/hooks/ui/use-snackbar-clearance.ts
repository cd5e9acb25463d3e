import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { footerHeightAtom } from "@/atoms/overlay-atoms";

/** Keeps the snackbar above the view that is given the result as its `onLayout`, while its screen is on top. */
export function useSnackbarClearance(): (event: LayoutChangeEvent) => void {
  const isFocused = useIsFocused();
  const setFooterHeight = useSetAtom(footerHeightAtom);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [isFocused, height, setFooterHeight]);

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
