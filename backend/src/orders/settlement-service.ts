import type { Logger } from "pino";
import type { NextAction } from "@park/domain/orders/order-schema";
import {
  type Card,
  type CardProcessor,
  type Payment,
  type PaymentState,
  ProcessorError,
  ProcessorRefusal,
  type Sale,
} from "../payments/card-processor";
import type { OrderStore } from "./order-store";
import type { Order } from "./order-tables";
import { asFailed, asRefunding, changeFor } from "./order-transitions";

/** An order, and what its processor said that is not stored with it. */
export type SettledOrder = Order & { nextAction?: NextAction; unanswered?: true };

export type SettlementService = ReturnType<typeof createSettlementService>;

interface Dependencies {
  store: OrderStore;
  processor: CardProcessor;
  log: Logger;
  nextSweep(): Date;
}

/**
 * Moves money for an order and keeps the order in step with it. No lock is held while the processor is asked, and any
 * of these may stop halfway, run twice or run on two servers at once: see docs/orders.md for why that is safe.
 */
export function createSettlementService({ store, processor, log, nextSweep }: Dependencies) {
  function logError(error: ProcessorError, paymentId: string | null): void {
    const fields = { ...error.details, paymentId };
    if (error instanceof ProcessorRefusal) log.error(fields, "the card processor refused a request");
    else log.warn(fields, "no answer from the card processor");
  }

  /** Returns a `catch` handler that logs a refusal and does `instead`. It passes any other error on. */
  function ifRefused<Result>(paymentId: string | null, instead: () => Result) {
    return (error: unknown) => {
      if (!(error instanceof ProcessorRefusal)) throw error;
      logError(error, paymentId);
      return instead();
    };
  }

  async function orLeaveAsItIs(order: Order, work: () => Promise<SettledOrder>): Promise<SettledOrder> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof ProcessorError)) throw error;
      logError(error, order.paymentId);
      return { ...order, unanswered: true };
    }
  }

  /** Asks the processor about the order's payment, and stores what the answer means for the order. */
  async function follow(order: Order, ask: (payment: Payment) => Promise<PaymentState>): Promise<SettledOrder> {
    const { id: orderId, paymentId, totalMinor } = order;
    if (!paymentId) return order;
    return orLeaveAsItIs(order, async () => {
      const state = await ask({ id: paymentId, orderId, amountMinor: totalMinor });
      if (state.status === "authenticating") {
        return { ...order, nextAction: { type: "authenticate", clientSecret: state.clientSecret } };
      }
      const change = changeFor(order, state, nextSweep());
      if (change?.refundStatus === "failed") log.error({ paymentId }, "a refund failed");
      return change ? store.change(order, change) : order;
    });
  }

  /** Fails a pending order, unless its payment has gone through. */
  async function abandon(order: Order): Promise<SettledOrder> {
    const current = order.paymentId ? order : await store.change(order, asFailed("cancelled"));
    return current.status === "pending" ? follow(current, processor.cancel) : current;
  }

  const confirmOrCancel = (payment: Payment, card: Card) =>
    processor.confirm(payment, card).catch(ifRefused(payment.id, () => processor.cancel(payment)));

  const refundOrCheck = (payment: Payment) =>
    processor.refund(payment).catch(ifRefused(payment.id, () => processor.check(payment)));

  return {
    refresh: (order: Order) => follow(order, processor.check),
    abandon,

    /** Takes a pending order as far towards paid as the card allows, from wherever an earlier try left it. */
    async collect(order: Order, sale: Sale, card: Card): Promise<SettledOrder> {
      if (order.paymentId) {
        return follow(order, async (payment) => {
          const state = await processor.check(payment);
          return state.status === "unconfirmed" ? confirmOrCancel(payment, card) : state;
        });
      }
      return orLeaveAsItIs(order, async () => {
        const paymentId = await processor.open(sale).catch(ifRefused(null, () => undefined));
        if (!paymentId) return abandon(order);
        // Stored before it is confirmed, so that every charge can be found from its order.
        const current = await store.change(order, { paymentId });
        if (current.status !== "pending" || current.paymentId !== paymentId) return current;
        return follow(current, (payment) => confirmOrCancel(payment, card));
      });
    },

    /** Voids the tickets first, so that nobody enters on an order whose money is on its way back. */
    async refund(order: Order): Promise<SettledOrder> {
      if (!order.paymentId) return store.change(order, { status: "refunded", refundStatus: "succeeded" });
      const requested =
        order.refundStatus === "requested" ? order : await store.change(order, asRefunding("requested", nextSweep()));
      const answered = await follow(requested, refundOrCheck);
      const refused = answered.refundStatus === "requested" && !answered.unanswered;
      return refused ? store.change(answered, { refundStatus: "failed", sweepAt: null }) : answered;
    },
  };
}
