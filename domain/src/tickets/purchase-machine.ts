import type { TicketType } from "../content/content-schema";
import {
  type Buyer,
  type FoundOrder,
  MAX_TICKETS_PER_TYPE,
  type OrderAnswer,
  type OrderStatus,
} from "../orders/order-schema";
import { totalMinor } from "../orders/pricing";
import { isOldNews, standingLines } from "../orders/ticket-rules";
import type { ParkDate } from "../time/time-schema";
import {
  type Basket,
  EMPTY_BASKET,
  type Purchase,
  type Quote,
  type RefusalCode,
  type TicketOrder,
} from "./purchase-schema";
import { canPay, failureOf } from "./purchase-view";

export interface Refusal {
  refused: RefusalCode;
  /** The backend's own price list, which comes with `price_changed`. */
  ticketTypes?: TicketType[];
}

/** A browser tab, or one run of the phone app. */
export interface AppWindow {
  id: string;
  inFront: boolean;
}

export type PurchaseEvent =
  /** The buyer picks a day, adds or removes a ticket, or both. */
  | { type: "chose"; date: ParkDate; eventId?: string; count?: { ticketTypeId: string; by: 1 | -1 } }
  /** The buyer confirms what a screen shows, by Continue or by accepting a review. */
  | { type: "agreed"; quote: Quote; eventId?: string }
  /** The buyer has been told about this paid order, and wants the same tickets again. */
  | { type: "wantedAgain"; id: string }
  | { type: "tappedPay"; id: string; shown: Quote; buyer: Buyer; at: number }
  | { type: "answered"; answers: OrderAnswer[] }
  | { type: "found"; order: FoundOrder; email: string }
  /** The buyer has carried their plan over to the order's new day, or has chosen not to. */
  | { type: "settledPlan"; id: string }
  | { type: "unanswered"; id: string }
  | { type: "refused"; id: string; refusal: Refusal; listed: readonly TicketType[] }
  /** The buyer has come to this window, so it is the one to announce outcomes. */
  | { type: "arrived" }
  | { type: "announced"; id: string }
  /** `status` is the one that the buyer saw when they chose to delete the order. */
  | { type: "deleted"; id: string; status: OrderStatus };

/** The purchase after an event in one of the app's windows. An event that comes too late changes nothing. */
export function advance(purchase: Purchase, event: PurchaseEvent, window: AppWindow): Purchase {
  const { basket, orders } = purchase;
  switch (event.type) {
    case "chose":
      return { orders, basket: choose(basket, event) };
    case "agreed":
      return { orders, basket: { ...fillWith(event.quote, basket), eventId: event.eventId ?? basket.eventId } };
    case "wantedAgain": {
      const emptiedBy = orders.find(({ id }) => id === event.id && id === basket.emptiedBy);
      const filled = emptiedBy ? fillWith({ ...emptiedBy, lines: standingLines(emptiedBy.lines) }, basket) : basket;
      return filled.agreed ? { orders, basket: { ...filled, buyingAgain: true } } : purchase;
    }
    case "tappedPay":
      if (!canPay(purchase, event.shown)) return purchase;
      return { basket: { ...basket, failure: undefined }, orders: [...orders, pendingOrder(event, window.id)] };
    case "answered":
      return event.answers.reduce((current, answer) => takeAnswer(current, answer, window), purchase);
    case "found": {
      const { order, email } = event;
      if (!orders.some(({ id }) => id === order.id))
        return { basket, orders: [...orders, { ...order, buyerEmail: email }] };
      return changeOrder(takeAnswer(purchase, order, window), order.id, (known) => ({ ...known, hidden: undefined }));
    }
    case "settledPlan":
      return changeOrder(purchase, event.id, (order) => ({ ...order, movedFrom: undefined }));
    case "unanswered":
      return changeOrder(purchase, event.id, (order) =>
        order.waitingFor === "answer" ? { ...order, waitingFor: undefined } : order,
      );
    case "refused":
      return takeRefusal(purchase, event);
    case "arrived":
      return {
        basket,
        orders: orders.map((order) => (order.announceIn ? { ...order, announceIn: window.id } : order)),
      };
    case "announced":
      return changeOrder(purchase, event.id, (order) => {
        if (order.status === "pending") return order;
        return order.hidden ? undefined : { ...order, announceIn: undefined };
      });
    case "deleted":
      return changeOrder(purchase, event.id, (order) => {
        if (order.status !== event.status) return order;
        return order.status === "pending" ? { ...order, hidden: true } : undefined;
      });
  }
}

type EventOf<Type> = Extract<PurchaseEvent, { type: Type }>;

/** Any choice withdraws what the buyer had agreed to. */
function choose({ quantities, corrections }: Basket, { date, eventId, count }: EventOf<"chose">): Basket {
  if (!count) return { date, eventId, corrections, quantities };
  const qty = Math.min(Math.max((quantities[count.ticketTypeId] ?? 0) + count.by, 0), MAX_TICKETS_PER_TYPE);
  return { date, eventId, corrections, quantities: { ...quantities, [count.ticketTypeId]: qty } };
}

function fillWith({ visitDate, lines }: Quote, { corrections }: Basket): Basket {
  const quantities = Object.fromEntries(lines.map(({ ticketTypeId, qty }) => [ticketTypeId, qty]));
  return { date: visitDate, quantities, corrections, agreed: { visitDate, lines } };
}

function pendingOrder({ id, shown, buyer, at }: EventOf<"tappedPay">, windowId: string): TicketOrder {
  return {
    id,
    status: "pending",
    visitDate: shown.visitDate,
    lines: shown.lines,
    totalMinor: totalMinor(shown.lines),
    codePayload: null,
    buyerName: buyer.name,
    buyerEmail: buyer.email,
    createdAt: new Date(at).toISOString(),
    waitingFor: "answer",
    announceIn: windowId,
  };
}

function takeAnswer(purchase: Purchase, answer: OrderAnswer, window: AppWindow): Purchase {
  const { id, orderNumber, status, codePayload, reason, revision, dayClosed } = answer;
  return changeOrder(purchase, id, (order) => {
    if (isOldNews(answer, order)) return order;
    // An id that was cancelled before its order arrived has no day and no lines on the backend.
    const visitDate = answer.visitDate ?? order.visitDate;
    const lines = answer.lines.length > 0 ? answer.lines : order.lines;
    const answered = {
      ...order,
      ...{ orderNumber, status, codePayload, reason, revision, dayClosed, visitDate, lines },
      entered: order.entered || answer.entered,
      movedFrom: visitDate === order.visitDate ? order.movedFrom : [...(order.movedFrom ?? []), order.visitDate],
    };
    if (order.status !== "pending") return answered;

    const waitingFor = answer.nextAction && "bank";
    const hidden = order.hidden && status !== "paid";
    // The window that paid may have been closed since, so one that the buyer can see takes over.
    const announceIn = window.inFront ? window.id : (order.announceIn ?? window.id);
    return { ...answered, waitingFor, hidden, announceIn };
  });
}

function takeRefusal(purchase: Purchase, { id, refusal, listed }: EventOf<"refused">): Purchase {
  // A browser may send a request twice, and only the second may have been limited. So a re-check has to end that order.
  const status = refusal.refused === "rate_limited" ? "pending" : "failed";
  const refused = changeOrder(purchase, id, (order) =>
    order.status === "pending"
      ? { ...order, status, refusal: refusal.refused, waitingFor: undefined, hidden: true }
      : order,
  );
  if (!refusal.ticketTypes) return refused;

  const corrections = refusal.ticketTypes.flatMap(({ id, priceMinor }) => {
    const type = listed.find((candidate) => candidate.id === id);
    return type ? [[id, { listedMinor: type.priceMinor, priceMinor }] as const] : [];
  });
  return { ...refused, basket: { ...refused.basket, corrections: Object.fromEntries(corrections) } };
}

/** Replaces or removes one order. When that settles its payment, the basket follows. */
function changeOrder(
  purchase: Purchase,
  id: string,
  change: (order: TicketOrder) => TicketOrder | undefined,
): Purchase {
  const before = purchase.orders.find((order) => order.id === id);
  if (!before) return purchase;
  const after = change(before);
  const orders = purchase.orders.flatMap((order) => (order === before ? (after ?? []) : order));

  if (before.status !== "pending" || !after || after.status === "pending") return { ...purchase, orders };
  if (after.status === "failed") return { orders, basket: { ...purchase.basket, failure: failureOf(after) } };
  // Even a basket that was edited meanwhile is emptied, since most of it is what has just been paid for.
  return { orders, basket: { ...EMPTY_BASKET, emptiedBy: id } };
}
