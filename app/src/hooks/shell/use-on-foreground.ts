import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { watchForeground } from "@/services/lifecycle/lifecycle";

/** Never ask for a permission from here: Android's prompt itself sends the app to the back and returns it. */
export function useOnForeground(action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => watchForeground((inFront) => inFront && act()), []);
}

const subscribe = (notify: () => void) => focusManager.subscribe(notify);

export function useInFront(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
