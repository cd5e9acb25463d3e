import type { Buyer } from "@park/domain/orders/order-schema";
import { friendTicketSchema, type HeldTicket, toHeldTicket } from "@park/domain/tickets/held-ticket";
import { advance, type PurchaseEvent } from "@park/domain/tickets/purchase-machine";
import { basketSchema, EMPTY_BASKET, type Purchase, ticketOrderSchema } from "@park/domain/tickets/purchase-schema";
import { findNews } from "@park/domain/tickets/purchase-view";
import { focusManager } from "@tanstack/react-query";
import { atom } from "jotai";
import { createId } from "@/services/storage/ids";
import { changeRecordsAtom, storedCollection } from "./stored-records";

const baskets = storedCollection({ name: "basket", version: 1, schema: basketSchema, idOf: () => "current" });
const orders = storedCollection({ name: "order", version: 1, schema: ticketOrderSchema, idOf: ({ id }) => id });

export const ordersAtom = orders.allAtom;

export const purchaseAtom = atom((get): Purchase => ({
  basket: get(baskets.allAtom)[0] ?? EMPTY_BASKET,
  orders: get(ordersAtom),
}));

const windowIdAtom = atom(() => createId());

/** The only way to change the basket or an order. */
export const dispatchPurchaseAtom = atom(null, async (get, set, event: PurchaseEvent) => {
  await set(changeRecordsAtom, [baskets.prefix, orders.prefix], (stored) => {
    const before = { basket: baskets.readAll(stored)[0] ?? EMPTY_BASKET, orders: orders.readAll(stored) };
    const after = advance(before, event, { id: get(windowIdAtom), inFront: focusManager.isFocused() });
    // The basket goes first. If a kill comes between, the order is still pending, and its next answer redoes both.
    return [
      ...baskets.listChanges([before.basket], [after.basket]),
      ...orders.listChanges(before.orders, after.orders),
    ];
  });
  return get(purchaseAtom);
});

/** Also kept in memory, so that news goes away at once, and even when storage is full. */
const announcedIdsAtom = atom<string[]>([]);

/** The payment outcome to tell the buyer about. Write its order's id once they have been told. */
export const paymentNewsAtom = atom(
  (get) => {
    const untold = get(ordersAtom).filter(({ id }) => !get(announcedIdsAtom).includes(id));
    return findNews(untold, get(windowIdAtom));
  },
  (_get, set, id: string) => {
    set(announcedIdsAtom, (ids) => [...ids, id]);
    set(dispatchPurchaseAtom, { type: "announced", id }).catch(() => undefined);
  },
);

/** Outlives Checkout, so that going back loses nothing typed. It is stored only as part of an order. */
export const buyerDraftAtom = atom<Buyer>({ name: "", email: "" });

export const sharedTickets = storedCollection({
  name: "shared-ticket",
  version: 1,
  schema: friendTicketSchema,
  idOf: ({ codePayload }) => codePayload,
});

export const friendTicketsAtom = atom((get) => get(sharedTickets.allAtom).map(toHeldTicket));

/** The buyer's paid orders and friends' copies, soonest first, with each code once. */
export const paidTicketsAtom = atom((get): HeldTicket[] => {
  const own = get(ordersAtom);
  const friends = get(friendTicketsAtom).filter((copy) => !own.some((order) => order.codePayload === copy.codePayload));
  return [...own, ...friends]
    .filter(({ status }) => status === "paid")
    .sort((a, b) => a.visitDate.localeCompare(b.visitDate));
});
