// PLACEHOLDER(share)
import type { OrderLine } from "@park/domain/orders/order-schema";

/** A full-width Button beneath a paid ticket. */
export function ShareTicketButton(_props: {
  ticket: { orderNumber: string; visitDate: string; lines: OrderLine[]; codePayload: string };
}) {
  return null;
}
