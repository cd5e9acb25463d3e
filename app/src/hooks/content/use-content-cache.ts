import { useSyncExternalStore } from "react";
import { getCacheState, repairKeptContent, watchCacheState } from "@/services/storage/content-keeper";
import { useOnForeground } from "../shell/use-on-foreground";

/** A visitor frees space in another app, so coming back to this one is the moment to try storing the content again. */
export function useKeepContent(): void {
  useOnForeground(() => void repairKeptContent());
}

export function useContentCache() {
  return { state: useSyncExternalStore(watchCacheState, getCacheState), retry: repairKeptContent };
}
