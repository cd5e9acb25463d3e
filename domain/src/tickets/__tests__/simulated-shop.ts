import type { OrderAnswer, OrderRequest } from "../../orders/order-schema";
import { priceLines, totalMinor } from "../../orders/pricing";
import { createPaymentFlow } from "../payment-flow";
import { advance, type PurchaseEvent } from "../purchase-machine";
import { EMPTY_BASKET, type Purchase } from "../purchase-schema";

export const DATES = ["2027-03-10", "2027-03-11"];
export const BUYER = { name: "Test Buyer", email: "buyer@example.com" };

const ticketType = (id, priceMinor, order) => ({ id, name: id, order, priceMinor, currency: "USD", active: true });

/** The backend's side of docs/orders.md, and the card processor's books. */
export class Backend {
  days = DATES.map((date) => ({ date }));
  ticketTypes: any[] = [ticketType("adult", 3000, 0), ticketType("child", 1500, 1), ticketType("baby", 0, 2)];
  orders = new Map<string, OrderAnswer>();
  charges: OrderAnswer[] = [];
  limiting = false;

  change(id: string, change: object) {
    this.ticketTypes = this.ticketTypes.map((type) => (type.id === id ? { ...type, ...change } : type));
  }

  post({ id, visitDate, lines: wanted, expectedTotalMinor, paymentToken }: OrderRequest) {
    if (this.limiting) return { refused: "rate_limited" };
    if (this.orders.has(id)) return this.orders.get(id);
    if (!this.days.some(({ date }) => date === visitDate)) return { refused: "date_closed" };
    const { lines, unavailableIds } = priceLines(wanted, this.ticketTypes, visitDate);
    if (unavailableIds.length > 0) return { refused: "ticket_unavailable" };
    if (totalMinor(lines) !== expectedTotalMinor) return { refused: "price_changed", ticketTypes: this.ticketTypes };

    const nextAction = { type: "authenticate", clientSecret: id } as const;
    const order = { id, orderNumber: id, visitDate, lines, totalMinor: expectedTotalMinor, codePayload: null };
    this.orders.set(id, { ...order, status: "pending", nextAction });
    return paymentToken === "bank" ? this.orders.get(id) : this.settle(id, paymentToken !== "decline");
  }

  settle(id: string, isPaid: boolean, reason: any = "card_declined") {
    const order = { ...this.orders.get(id), nextAction: undefined };
    if (order.status !== "pending") return order;
    this.orders.set(
      id,
      isPaid ? { ...order, status: "paid", codePayload: id } : { ...order, status: "failed", reason },
    );
    if (isPaid) this.charges.push(order);
    return this.orders.get(id);
  }

  cancel(id: string) {
    const blank = { id, orderNumber: id, visitDate: null, lines: [], totalMinor: 0, codePayload: null };
    if (!this.orders.has(id)) this.orders.set(id, { ...blank, status: "pending" });
    return this.settle(id, false, "cancelled");
  }
}

/** Something that has been started and not finished: a request, an answer, a card's token or the bank's window. */
interface Underway {
  arrive(): void;
  /** The window that waits for it gives up. A request may still arrive later. */
  timeOut(): void;
}

/** A backend, and one device whose windows share their storage. Nothing moves unless the test moves it. */
export class Shop {
  backend = new Backend();
  stored: Purchase = { basket: EMPTY_BASKET, orders: [] };
  underway: Underway[] = [];
  now = 0;
  /** What goes wrong with the next write. */
  writeFault?: "full" | "killedHalfway";
  /** Called with every event that changed what is stored. */
  onStored = (_event: PurchaseEvent, _before: Purchase) => {};
  private ids = 0;

  openWindow() {
    const { backend } = this;
    const id = `window-${++this.ids}`;

    const later = (work: () => any, { overNetwork = true } = {}) =>
      new Promise<any>((resolve, reject) => {
        const timeOut = () => window.alive && reject(new Error("No answer"));
        const answer = (result) => window.alive && resolve(result);
        const arrive = () => {
          const result = work();
          if (overNetwork) this.underway.push({ arrive: () => answer(result), timeOut });
          else answer(result);
        };
        this.underway.push({ arrive, timeOut });
      });

    const dispatch = async (event: PurchaseEvent) => {
      const before = this.stored;
      const after = advance(before, event, window);
      const fault = this.writeFault;
      this.writeFault = undefined;
      if (fault === "full") throw new Error("Disk full");
      if (fault === "killedHalfway") {
        // A phone writes the basket and then the orders.
        this.stored = { ...before, basket: after.basket };
        window.alive = false;
      } else {
        this.stored = window.seen = after;
      }
      this.onStored(event, before);
      return window.alive ? after : new Promise<never>(() => {});
    };

    const window = {
      id,
      alive: true,
      inFront: true,
      /** Lags behind another window's writes until the test lets it catch up. */
      seen: this.stored,
      offer: { days: backend.days, ticketTypes: backend.ticketTypes },
      dispatch,
      createToken: (card: string) => later(() => card, { overNetwork: false }).catch(() => undefined),
      flow: createPaymentFlow({
        read: () => window.seen,
        dispatch,
        postOrder: (request) => later(() => backend.post(request)),
        fetchOrder: (orderId) => later(() => backend.orders.get(orderId)),
        cancelOrder: (orderId) => later(() => backend.cancel(orderId)),
        showBankWindow: (orderId) =>
          later(() => window.alive && backend.settle(orderId, true), { overNetwork: false }).catch(() => undefined),
        createId: () => `order-${++this.ids}`,
        now: () => this.now,
      }),
    };
    return window;
  }

  /** Lets every window run until it waits for something again. */
  pause() {
    return new Promise((resolve) => setImmediate(resolve));
  }

  async deliverAll() {
    await this.pause();
    while (this.underway.length > 0) {
      this.underway.shift().arrive();
      await this.pause();
    }
  }
}
