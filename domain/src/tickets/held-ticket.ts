import type { z } from "zod";
import { type OrderLine, type TicketStatus, ticketStatusSchema } from "../orders/order-schema";
import { isOldNews } from "../orders/ticket-rules";
import { type TicketShare, ticketShareSchema } from "../sharing/share-schema";
import type { TicketOrder } from "./purchase-schema";

export type HeldLine = Pick<OrderLine, "name" | "qty"> & Partial<OrderLine>;

/** A ticket on this phone: the buyer's order, or a friend's copy, which has no id, buyer or prices. */
export type HeldTicket = Pick<
  TicketOrder,
  "status" | "visitDate" | "orderNumber" | "codePayload" | "dayClosed" | "entered"
> &
  Partial<Pick<TicketOrder, "id" | "buyerName">> & { lines: HeldLine[] };

/** What a friend shared, and what the backend last said about its code. */
export const friendTicketSchema = ticketShareSchema.extend({ latest: ticketStatusSchema.optional() });
export type FriendTicket = z.infer<typeof friendTicketSchema>;

export function toHeldTicket({ orderNumber, codePayload, visitDate, lines, latest }: FriendTicket): HeldTicket {
  return { status: "paid", orderNumber, codePayload, visitDate, lines, ...latest };
}

export function followTicket(ticket: FriendTicket, latest: TicketStatus): FriendTicket {
  return ticket.latest && isOldNews(latest, ticket.latest) ? ticket : { ...ticket, latest };
}

/** A link replaces the copy that is kept only if it is newer, so that opening an old one again undoes nothing. */
export function takeShare(kept: FriendTicket | undefined, share: TicketShare): FriendTicket {
  const known = kept?.latest?.revision ?? kept?.revision;
  return kept && known !== undefined && (share.revision ?? 0) <= known ? kept : share;
}
