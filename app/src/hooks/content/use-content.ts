import type { ParkContent } from "@park/domain/content/sync-schema";
import { createContext, use } from "react";

export const ContentContext = createContext<ParkContent | undefined>(undefined);

/** The park's content, or nothing before the first sync. */
export function useContent(): ParkContent | undefined {
  return use(ContentContext);
}

/** The park's content, for components beneath a `ContentGate`. */
export function useParkContent(): ParkContent {
  const content = useContent();
  if (!content) throw new Error("useParkContent needs a ContentGate above it.");
  return content;
}
