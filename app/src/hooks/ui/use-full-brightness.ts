import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { brightenScreen } from "@/services/screen/brightness";
import { watchForeground } from "@/services/lifecycle/lifecycle";

/** Keeps the screen at full brightness while it is the one in view, so that a scanner reads it in sunlight. */
export function useFullBrightness(): void {
  const focused = useIsFocused();
  const [inFront, setInFront] = useState(true);
  useEffect(() => watchForeground(setInFront), []);

  useEffect(() => {
    if (!focused || !inFront) return;
    // A failure is ignored, since the code still scans at normal brightness.
    const brightened = brightenScreen().catch(() => undefined);
    return () => void brightened.then((restore) => restore?.()).catch(() => undefined);
  }, [focused, inFront]);
}
