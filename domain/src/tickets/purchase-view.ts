import type { TicketType } from "../content/content-schema";
import type { OrderLine } from "../orders/order-schema";
import { priceLines } from "../orders/pricing";
import { standingLines } from "../orders/ticket-rules";
import type { ParkDate } from "../time/time-schema";
import type { Basket, Failure, Purchase, Quote, TicketOrder } from "./purchase-schema";

/** What the park sells at this moment, as far as the phone knows. */
export interface Offer {
  days: readonly { date: ParkDate }[];
  ticketTypes: readonly TicketType[];
}

export type CheckoutStage =
  | { name: "empty" }
  | { name: "bought"; order: TicketOrder }
  | { name: "dayLapsed"; quote: Quote }
  | { name: "unconfirmed"; quote: Quote }
  | { name: "review"; quote: Quote; changedTo: Quote }
  | { name: "ready"; quote: Quote };

export function checkoutStage(purchase: Purchase, offer: Offer): CheckoutStage {
  const { basket, orders } = purchase;
  const pending = findUnconfirmed(purchase);
  if (pending) return { name: "unconfirmed", quote: pending };

  const { agreed: quote } = basket;
  if (!quote) {
    const order = orders.find(({ id, status }) => id === basket.emptiedBy && status === "paid");
    return order ? { name: "bought", order } : { name: "empty" };
  }
  if (!offer.days.some(({ date }) => date === quote.visitDate)) return { name: "dayLapsed", quote };

  const changedTo = quoteBasket(basket, offer.ticketTypes, quote.visitDate);
  return isSameQuote(quote, changedTo) ? { name: "ready", quote: changedTo } : { name: "review", quote, changedTo };
}

export function correctPrices({ corrections }: Basket, listed: readonly TicketType[]): TicketType[] {
  return listed.map((type) => {
    const correction = corrections?.[type.id];
    return correction?.listedMinor === type.priceMinor ? { ...type, priceMinor: correction.priceMinor } : type;
  });
}

/** Leaves out the tickets that are not on sale for that day. */
export function quoteBasket(basket: Basket, listed: readonly TicketType[], visitDate: ParkDate): Quote {
  const wanted = Object.entries(basket.quantities).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
  return { visitDate, lines: priceLines(wanted, correctPrices(basket, listed), visitDate).lines };
}

export function findUnconfirmed({ orders }: Purchase): TicketOrder | undefined {
  return orders.find(({ status }) => status === "pending");
}

/** A payment whose outcome this window has yet to announce. */
export function findNews(orders: readonly TicketOrder[], windowId: string): TicketOrder | undefined {
  return orders.find(({ status, announceIn }) => status !== "pending" && announceIn === windowId);
}

export function failureOf({ refusal, reason }: TicketOrder): Failure {
  return refusal ?? reason ?? "cancelled";
}

/** A paid order for the agreed day and party, which the buyer must hear of before paying for them again. */
export function findTwin({ basket: { agreed, buyingAgain }, orders }: Purchase): TicketOrder | undefined {
  if (!agreed || buyingAgain) return undefined;
  return orders.find(
    (order) =>
      order.status === "paid" &&
      matches({ ...order, lines: standingLines(order.lines) }, agreed, ["ticketTypeId", "qty"]),
  );
}

/** `shown` is what stood on the screen when Pay was tapped. */
export function canPay(purchase: Purchase, shown: Quote): boolean {
  const { agreed } = purchase.basket;
  return agreed !== undefined && isSameQuote(agreed, shown) && !findUnconfirmed(purchase) && !findTwin(purchase);
}

function isSameQuote(a: Quote, b: Quote): boolean {
  return matches(a, b, ["ticketTypeId", "qty", "priceMinor"]);
}

function matches(a: Quote, b: Quote, fields: (keyof OrderLine)[]): boolean {
  return (
    a.visitDate === b.visitDate &&
    a.lines.length === b.lines.length &&
    a.lines.every((line) => b.lines.some((other) => fields.every((field) => line[field] === other[field])))
  );
}
