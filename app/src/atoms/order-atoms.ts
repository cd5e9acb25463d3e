import { type OrderAnswer, orderAnswerSchema } from "@park/domain/orders/order-schema";
import { parkDateSchema, timestampSchema } from "@park/domain/time/time-schema";
import { atom } from "jotai";
import { z } from "zod";
import { cancelOrder, fetchOrder } from "@/api/orders-api";
import { storedCollection } from "./stored-records";

const ticketOrderSchema = orderAnswerSchema.omit({ nextAction: true }).extend({
  /** Absent until the backend has answered. */
  orderNumber: z.string().optional(),
  visitDate: parkDateSchema,
  buyerName: z.string(),
  buyerEmail: z.string(),
  createdAt: timestampSchema,
  /** Deleted while pending: out of sight, but still re-checked. */
  hidden: z.boolean().optional(),
});
export type TicketOrder = z.infer<typeof ticketOrderSchema>;

export const orders = storedCollection({ name: "order", version: 1, schema: ticketOrderSchema, idOf: ({ id }) => id });

/** Names an order in an address. The whole id is its secret, so it stays out of the browser's history. */
export const orderKey = ({ id }: { id: string }) => id.slice(0, 8);

/** The order that checkout is sending, which a re-check must not cancel on its way. */
export const sendingOrderIdAtom = atom<string>();

export const recordAnswerAtom = atom(
  null,
  async (get, set, { id, orderNumber, status, codePayload, reason }: OrderAnswer) => {
    await set(orders.updateAtom, id, (order) => {
      // Answers can arrive out of order, and only a refund follows a settled order.
      if (order.status !== "pending" && status !== "refunded") return order;
      return { ...order, orderNumber, status, codePayload, reason, hidden: order.hidden && status !== "paid" };
    });
    const order = get(orders.allAtom).find((candidate) => candidate.id === id);
    if (order?.hidden && order.status !== "pending") await set(orders.removeAtom, id);
  },
);

/** Asks the backend what became of an order. `giveUp` also ends one that is still waiting there. Rejects with no answer. */
export const recheckOrderAtom = atom(null, async (_get, set, order: TicketOrder, { giveUp = false } = {}) => {
  const found = await fetchOrder(order.id);
  // Cancelling an id that never arrived stops a late request from charging.
  const mustCancel = order.status === "pending" && (!found || (giveUp && found.status === "pending"));
  const answer = mustCancel ? await cancelOrder(order.id) : found;
  if (answer) await set(recordAnswerAtom, answer);
  return answer?.status ?? order.status;
});

export const deleteOrderAtom = atom(null, (_get, set, { id, status }: TicketOrder) =>
  status === "pending"
    ? set(orders.updateAtom, id, (order) => ({ ...order, hidden: true }))
    : set(orders.removeAtom, id),
);
