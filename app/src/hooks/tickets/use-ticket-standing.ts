import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { useIsClosedOn } from "./use-is-closed-on";
import { useTicketToday } from "./use-my-orders";

export type TicketStanding = "admits" | "dayClosed" | "dayPassed" | "pending" | "failed" | "refunded";

/** Whether a ticket admits, and if not, why. */
export function useTicketStanding({ status, visitDate, dayClosed }: HeldTicket): TicketStanding {
  const isClosedOn = useIsClosedOn();
  const today = useTicketToday();
  if (status !== "paid") return status;
  if (isClosedOn(visitDate, dayClosed)) return "dayClosed";
  return visitDate < today ? "dayPassed" : "admits";
}
