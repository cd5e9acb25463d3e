import type { Logger } from "pino";
import type { NextAction } from "@park/domain/orders/order-schema";
import {
  type CardProcessor,
  type Payment,
  type PaymentState,
  ProcessorUnavailable,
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
  async function orLeaveAsItIs(order: Order, work: () => Promise<SettledOrder>): Promise<SettledOrder> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof ProcessorUnavailable)) throw error;
      log.warn({ err: error, paymentId: order.paymentId }, "no answer from the card processor");
      return { ...order, unanswered: true };
    }
  }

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

  return {
    refresh: (order: Order) => follow(order, processor.check),

    /** Takes a pending order as far towards paid as the card allows, from wherever an earlier try left it. */
    async collect(order: Order, sale: Sale, token: string): Promise<SettledOrder> {
      if (order.paymentId) {
        return follow(order, async (payment) => {
          const state = await processor.check(payment);
          return state.status === "unconfirmed" ? processor.confirm(payment, token) : state;
        });
      }
      return orLeaveAsItIs(order, async () => {
        const paymentId = await processor.open(sale);
        // Stored before it is confirmed, so that every charge can be found from its order.
        const current = await store.change(order, { paymentId });
        if (current.status !== "pending" || current.paymentId !== paymentId) return current;
        return follow(current, (payment) => processor.confirm(payment, token));
      });
    },

    /** Fails a pending order, unless its payment has gone through. */
    async abandon(order: Order): Promise<SettledOrder> {
      const current = order.paymentId ? order : await store.change(order, asFailed("cancelled"));
      return current.status === "pending" ? follow(current, processor.cancel) : current;
    },

    /** Voids the tickets first, so that nobody enters on an order whose money is on its way back. */
    async refund(order: Order): Promise<SettledOrder> {
      if (!order.paymentId) return store.change(order, { status: "refunded", refundStatus: "succeeded" });
      const requested =
        order.refundStatus === "requested" ? order : await store.change(order, asRefunding("requested", nextSweep()));
      const answered = await follow(requested, processor.refund);
      const refused = answered.refundStatus === "requested" && !answered.unanswered;
      return refused ? store.change(answered, { refundStatus: "failed", sweepAt: null }) : answered;
    },
  };
}
