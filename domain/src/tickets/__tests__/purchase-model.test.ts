import fc from "fast-check";
import { expect, test } from "vitest";
import { totalMinor } from "../../orders/pricing";
import { SENDING_MS } from "../payment-flow";
import type { Quote } from "../purchase-schema";
import { checkoutStage, findNews, findTwin, findUnconfirmed, quoteBasket } from "../purchase-view";
import { BUYER, DATES, Shop } from "./simulated-shop";

const SEQUENCES = 2000;
const TYPES = ["adult", "adult", "child", "baby"];
const CARDS = ["ok", "ok", "ok", "decline", "bank"];

const pick = (choices, n) => choices[n % choices.length];
const party = ({ visitDate, lines }: any) => [visitDate, ...lines.map((l) => `${l.qty} ${l.ticketTypeId}`)].join();
const deal = (quote: Quote) => `${party(quote)} for ${totalMinor(quote.lines)}`;
const ignore = (work: Promise<unknown>) => work.catch(() => undefined);

/** A buyer who does only what the screens offer, and remembers what they saw and said without reading the basket. */
class Visit {
  shop = new Shop();
  windows = [this.shop.openWindow(), this.shop.openWindow()];
  /** What the buyer last confirmed, until they change it or it is paid for. */
  confirmed?: { deal: string; again?: boolean };
  started = new Map<string, string>();
  announced = new Map<string, string>();
  reached = new Set<string>();

  constructor() {
    this.shop.onStored = (event, before) => {
      const { basket, orders } = this.shop.stored;
      if (event.type === "chose") this.confirmed = undefined;
      if (event.type === "agreed") this.confirmed = { deal: deal(event.quote) };
      if (event.type === "wantedAgain" && basket.agreed) this.confirmed = { deal: deal(basket.agreed), again: true };

      for (const order of orders) {
        const earlier = before.orders.find(({ id }) => id === order.id);
        if (!earlier) {
          expect(deal(order), "promise 1: only what was confirmed is sent").toBe(this.confirmed?.deal);
          expect(findUnconfirmed(before), "one payment at a time").toBeUndefined();
          const holdsThem = before.orders.some((other) => other.status === "paid" && party(other) === party(order));
          if (holdsThem) expect(this.confirmed.again, "the same tickets again need a question").toBe(true);
          this.started.set(order.id, deal(order));
        } else if (earlier.status === "pending" && order.status === "paid") {
          expect(basket.quantities, "promise 2: a paid order empties its basket").toEqual({});
          this.confirmed = undefined;
        }
      }
    };
  }

  actions = {
    addTicket: (window, n) =>
      window.dispatch({
        type: "chose",
        date: window.seen.basket.date ?? DATES[0],
        count: { ticketTypeId: pick(TYPES, n), by: n % 5 === 4 ? -1 : 1 },
      }),
    chooseDay: (window, n) => window.dispatch({ type: "chose", date: pick(DATES, n) }),

    /** Takes whichever next step the screens lead to. */
    goOn: async (window, n) => {
      const stage = checkoutStage(window.seen, window.offer);
      const twin = stage.name === "bought" ? stage.order : stage.name === "ready" && findTwin(window.seen);
      this.reached.add(stage.name);
      if (twin) return window.dispatch({ type: "wantedAgain", id: twin.id });
      if (stage.name === "ready") return this.tapPay(window, stage.quote, n);
      if (stage.name === "unconfirmed") return this.actions.recheck(window);

      const { basket } = window.seen;
      const day = window.offer.days.find(({ date }) => date === basket.date) ?? window.offer.days[0];
      const quote = stage.name === "review" ? stage.changedTo : quoteBasket(basket, window.offer.ticketTypes, day.date);
      return quote.lines.length > 0 ? window.dispatch({ type: "agreed", quote }) : this.actions.addTicket(window, n);
    },

    /** The second tap lands on what the screen showed before, perhaps long after the first. */
    tapPayAgain: async (window, n) => window.lastShown && this.tapPay(window, window.lastShown, n),
    recheck: async (window) => this.withPending(window, window.flow.recheck),
    finishAtBank: async (window) => this.withPending(window, window.flow.finishAtBank),
    cancel: async (window) => this.withPending(window, window.flow.cancel),
    deletePending: async (window) =>
      this.withPending(window, (id) => window.dispatch({ type: "deleted", id, status: "pending" })),

    /** The buyer is on some screen of this window. Going Back changes the screen, and nothing of the purchase. */
    look: async (window) => {
      window.seen = this.shop.stored;
      const news = findNews(window.seen.orders, window.id);
      if (!news) return;
      await window.dispatch({ type: "announced", id: news.id });
      expect(this.announced.has(news.id), "promise 2: announced only once").toBe(false);
      this.announced.set(news.id, news.status);
    },
    switchTo: (window) => {
      for (const each of this.windows) each.inFront = each === window;
      return window.dispatch({ type: "arrived" });
    },
    sync: async (window) =>
      (window.offer = { days: this.shop.backend.days, ticketTypes: this.shop.backend.ticketTypes }),
    kill: async (window) => (window.alive = false),
    killWhileWriting: async () => (this.shop.writeFault = "killedHalfway"),
    fillDisk: async () => (this.shop.writeFault = "full"),

    deliver: async (_, n) => this.takeUnderway(n)?.arrive(),
    lose: async (_, n) => this.takeUnderway(n)?.timeOut(),
    delay: async (_, n) => pick(this.shop.underway, n)?.timeOut(),
    wait: async () => (this.shop.now += SENDING_MS),

    changePrice: async (_, n) => this.shop.backend.change(pick(TYPES, n), { priceMinor: 1500 * (n % 3) }),
    withdrawType: async (_, n) => this.shop.backend.change(pick(TYPES, n), { active: n % 3 === 0 }),
    close: async () => (this.shop.backend.days = [{ date: DATES[1] }]),
    limit: async (_, n) => (this.shop.backend.limiting = n % 2 === 0),
  };

  tapPay(window, shown, n) {
    window.lastShown = shown;
    const createToken = () => window.createToken(pick(CARDS, n));
    return window.flow.pay({ shown, buyer: BUYER, listed: window.offer.ticketTypes, createToken });
  }

  withPending(window, act) {
    const pending = findUnconfirmed(window.seen);
    return pending && act(pending.id);
  }

  takeUnderway(n) {
    return this.shop.underway.splice(n % (this.shop.underway.length || 1), 1)[0];
  }

  async act(name, slot, n) {
    const failures = [];
    const { onStored } = this.shop;
    // The flow swallows what `dispatch` throws, as it would a full disk, so broken promises are collected here.
    this.shop.onStored = (...args) => {
      try {
        onStored(...args);
      } catch (error) {
        failures.push(error);
      }
    };
    void this.actions[name](this.windows[slot], n).catch(
      (error) => error.name === "AssertionError" && failures.push(error),
    );
    await this.shop.pause();
    this.shop.onStored = onStored;
    if (failures.length > 0) throw failures[0];

    for (const [index, window] of this.windows.entries()) {
      if (window.alive) continue;
      this.windows[index] = this.shop.openWindow();
      void ignore(this.windows[index].dispatch({ type: "arrived" }));
    }
    this.checkTheBooks();
  }

  checkTheBooks() {
    const { backend, stored } = this.shop;
    const isCharged = (id) => backend.charges.some((charge) => charge.id === id);
    for (const charge of backend.charges) {
      const kept = stored.orders.find(({ id }) => id === charge.id);
      if (deal(charge) !== this.started.get(charge.id)) expect.fail("promise 1: charged for something else");
      if (kept?.status !== "paid" && kept?.status !== "pending") expect.fail(`a charged order is ${kept?.status}`);
    }
    for (const { id, status } of stored.orders) {
      if (status === "paid" && !isCharged(id)) expect.fail("promise 4: booked with no charge");
    }
    const isOpen = [...this.started.keys()].some(
      (id) => !this.announced.has(id) && !stored.orders.some((order) => order.id === id && order.status !== "pending"),
    );
    // With nothing on sale, as after closing time.
    const stage = checkoutStage(stored, { days: [], ticketTypes: [] });
    if (isOpen !== (stage.name === "unconfirmed")) expect.fail(`promise 3: Checkout shows "${stage.name}"`);
  }

  /** The signal comes back, and the buyer opens the app once more. */
  async finish() {
    const { shop } = this;
    shop.writeFault = undefined;
    await this.act("wait", 0, 0);
    await this.act("kill", 0, 0);
    for (const name of ["recheck", "cancel"]) {
      await this.act(name, 0, 0);
      while (shop.underway.length > 0) await this.act("deliver", 0, 0);
    }
    // A card that was still being checked may have started one more payment.
    if (findUnconfirmed(shop.stored)) return this.finish();

    await this.act("switchTo", 0, 0);
    for (let count = 0; count <= this.started.size; count++) await this.act("look", 0, 0);
    const outcomes = [...this.started.keys()].map((id) => [id, shop.backend.orders.get(id)?.status ?? "failed"]);
    expect(Object.fromEntries(this.announced), "promises 2 and 4").toEqual(Object.fromEntries(outcomes));
    for (const { id, lines } of shop.backend.charges) {
      expect(shop.stored.orders.find((order) => order.id === id).lines).toEqual(lines);
    }
  }
}

const WEIGHTS = { goOn: 22, deliver: 22, look: 6, tapPayAgain: 4, lose: 3, sync: 2, changePrice: 2, recheck: 2 };
const names = Object.keys(new Visit().actions).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));
const step = fc.tuple(fc.constantFrom(...names), fc.constantFrom(0, 0, 1), fc.nat(59));

test(`${SEQUENCES} sequences of taps, faults and changes keep the four promises of checkout`, async () => {
  const reached = new Set();
  let charges = 0;
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { maxLength: 150, size: "max" })), async (steps) => {
      const visit = new Visit();
      for (const [name, slot, n] of steps) await visit.act(name, slot, n);
      await visit.finish();
      charges += visit.shop.backend.charges.length;
      for (const stage of visit.reached) reached.add(stage);
    }),
    { seed: 20270310, numRuns: SEQUENCES },
  );

  // The promises would also hold if nobody ever got as far as paying.
  expect(charges).toBeGreaterThan(SEQUENCES / 2);
  expect([...reached].sort()).toEqual(["bought", "dayLapsed", "empty", "ready", "review", "unconfirmed"]);
});
