// PLACEHOLDER(share)
import type { ReactNode } from "react";

/** Tickets from friends, at the end of My tickets. With none it renders the fallback. Shown before the first sync too. */
export function SharedTicketList(_props: { fallback: ReactNode }) {
  return _props.fallback;
}
