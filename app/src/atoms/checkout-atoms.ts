import type { TicketType } from "@park/domain/content/content-schema";
import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { Buyer, OrderAnswer, OrderLine } from "@park/domain/orders/order-schema";
import { totalMinor } from "@park/domain/orders/pricing";
import type { ParkDate } from "@park/domain/time/time-schema";
import { atom } from "jotai";
import { cancelOrder, fetchOrder, postOrder, type Refusal } from "@/api/orders-api";
import { authenticateWithStripe } from "@/services/payments/stripe";
import { orders, recheckOrderAtom, recordAnswerAtom, sendingOrderIdAtom, type TicketOrder } from "./order-atoms";

interface Basket {
  date?: ParkDate;
  /** The event from which that day was chosen. */
  eventId?: string;
  quantities: Record<string, number>;
  /** The price list that the backend sent with a refusal. It holds until a sync replaces the one it corrects. */
  correction?: { corrects: TicketType[]; ticketTypes: TicketType[] };
}

/** These two outlive their screens, so that going back loses nothing. */
export const basketAtom = atom<Basket>({ quantities: {} });
export const buyerDraftAtom = atom<Buyer>({ name: "", email: "" });

/** Ends every pending order. Resolves with one that turned out to be paid, and rejects if any is still unknown. */
export const settlePendingOrdersAtom = atom(null, async (get, set) => {
  const pending = get(orders.allAtom).filter(({ status }) => status === "pending");
  const statuses = await Promise.all(pending.map((order) => set(recheckOrderAtom, order, { giveUp: true })));
  if (statuses.includes("pending")) throw new Error("An order is still pending.");
  return pending.find((_, index) => statuses[index] === "paid");
});

export interface Purchase {
  id: string;
  visitDate: ParkDate;
  lines: OrderLine[];
  buyer: Buyer;
}

/** The order is on the phone before anything is sent. */
export const storePendingOrderAtom = atom(null, (_get, set, { buyer, ...purchase }: Purchase) => {
  const order: TicketOrder = {
    ...purchase,
    status: "pending",
    totalMinor: totalMinor(purchase.lines),
    codePayload: null,
    buyerName: buyer.name,
    buyerEmail: buyer.email,
    createdAt: new Date(Date.now()).toISOString(),
  };
  return set(orders.saveAtom, order);
});

/** Rejects when the outcome is unknown, which leaves the order pending. */
export const sendOrderAtom = atom(
  null,
  async (
    _get,
    set,
    { id, visitDate, lines, buyer }: Purchase,
    paymentToken: string | undefined,
    setup: PaymentSetup,
  ): Promise<OrderAnswer | Refusal> => {
    set(sendingOrderIdAtom, id);
    try {
      const requested = lines.map(({ ticketTypeId, qty }) => ({ ticketTypeId, qty }));
      const first = await postOrder({
        id,
        visitDate,
        lines: requested,
        buyer,
        expectedTotalMinor: totalMinor(lines),
        paymentToken,
      });
      if ("refused" in first) {
        await set(orders.removeAtom, id);
        return first;
      }
      const answer = await passBankCheck(first, setup);
      await set(recordAnswerAtom, answer);
      return answer;
    } finally {
      set(sendingOrderIdAtom, undefined);
    }
  },
);

/** Takes the buyer through 3-D Secure where the bank asks for it, and ends the order if they walk away. */
async function passBankCheck(answer: OrderAnswer, setup: PaymentSetup): Promise<OrderAnswer> {
  if (!answer.nextAction || setup.processor !== "stripe") return answer;
  await authenticateWithStripe(setup.publishableKey, answer.nextAction.clientSecret);
  const checked = await fetchOrder(answer.id);
  return checked && !checked.nextAction ? checked : cancelOrder(answer.id);
}
