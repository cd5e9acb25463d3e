// PLACEHOLDER(planner)
import type { ReactNode } from "react";

/** On Home. */
export function ItineraryNextCard(_props: { fallback: ReactNode }) {
  return _props.fallback;
}
