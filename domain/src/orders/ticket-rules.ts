import type { EntryFrom, TicketType } from "../content/content-schema";
import { toClockTime, toMinutesOfDay } from "../time/park-time";
import type { ClockTime } from "../time/time-schema";
import type { OrderAnswer, OrderStatus, RequestedLine } from "./order-schema";

/** The lines with their refunded tickets taken off: who may still enter. */
export function standingLines<Line extends { qty: number; refundedQty?: number }>(lines: readonly Line[]): Line[] {
  return lines
    .map((line) => (line.refundedQty ? { ...line, qty: line.qty - line.refundedQty, refundedQty: undefined } : line))
    .filter(({ qty }) => qty > 0);
}

/** When a ticket admits on a day that closes at `closeTime`. */
export function entryTime(entryFrom: EntryFrom, closeTime: ClockTime): ClockTime {
  if ("time" in entryFrom) return entryFrom.time;
  return toClockTime(Math.max(0, toMinutesOfDay(closeTime) - entryFrom.minutesBeforeClosing));
}

/** Whether the party holds one of the types that this type needs, if it needs any. */
export function meetsRequirement({ requires = [] }: TicketType, party: readonly RequestedLine[]): boolean {
  return requires.length === 0 || party.some(({ ticketTypeId, qty }) => qty > 0 && requires.includes(ticketTypeId));
}

/** The types in the party that need another type which it lacks. */
export function findUnaccompanied(party: readonly RequestedLine[], types: readonly TicketType[]): TicketType[] {
  const isInParty = ({ id }: TicketType) => party.some(({ ticketTypeId, qty }) => ticketTypeId === id && qty > 0);
  return types.filter((type) => isInParty(type) && !meetsRequirement(type, party));
}

const MAY_BECOME: Record<OrderStatus, OrderStatus[]> = {
  pending: ["pending", "paid", "failed", "refunded"],
  paid: ["paid", "refunded"],
  failed: ["failed"],
  refunded: ["refunded"],
};

type Standing = Pick<OrderAnswer, "status" | "revision">;

/** Answers can arrive out of order. A record from before revisions has none, and then its status alone tells. */
export function isOldNews(answer: Standing, known: Standing): boolean {
  return (answer.revision ?? 0) < (known.revision ?? 0) || !MAY_BECOME[known.status].includes(answer.status);
}
