import { useEffect, useEffectEvent } from "react";
import { watchForeground } from "@/services/lifecycle/lifecycle";

/** Never ask for a permission from here: Android's prompt itself sends the app to the back and returns it. */
export function useOnForeground(action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => watchForeground((inFront) => inFront && act()), []);
}
