import type { Logger } from "pino";
import type { RefundedTickets } from "@park/domain/orders/office-schema";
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
import { asFailed, asRefundEnded, changeFor, changeForRefund } from "./order-transitions";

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
      if (!change) return order;
      if (change.refundStatus === "failed") log.error({ paymentId }, "a refund failed");
      const current = await store.change(order, change);
      // Another change came first, such as a move. Nothing else may bring this news again, so it is asked for afresh.
      const isLost = state.status === "paid" && current.status !== "failed" && changeFor(current, state, nextSweep());
      return isLost ? refresh(current) : current;
    });
  }

  const refresh = (order: Order) =>
    follow(order, order.status === "pending" || order.status === "failed" ? processor.check : processor.checkRefunds);

  /** Fails a pending order, unless its payment has gone through. */
  async function abandon(order: Order): Promise<SettledOrder> {
    const current = order.paymentId ? order : await store.change(order, asFailed("cancelled"));
    return current.status === "pending" ? follow(current, processor.cancel) : current;
  }

  const confirmOrCancel = (payment: Payment, card: Card) =>
    processor.confirm(payment, card).catch(ifRefused(payment.id, () => processor.cancel(payment)));

  /** Asks for the money of a requested refund, and fails it if the processor answers without it. */
  async function returnMoney(order: Order): Promise<SettledOrder> {
    const claim = { dueMinor: order.refundDueMinor, refusals: order.refundRefusals };
    let { refusals } = claim;
    const answered = await follow(order, (payment) =>
      processor.refund(payment, claim).catch(
        ifRefused(payment.id, () => {
          refusals += 1;
          return processor.checkRefunds(payment);
        }),
      ),
    );
    // A claim that has grown or been made anew meanwhile has not had its answer yet.
    const isSameClaim = answered.refundDueMinor === claim.dueMinor && answered.refundRefusals === claim.refusals;
    if (answered.refundStatus !== "requested" || answered.unanswered || !isSameClaim) return answered;
    return store.change(answered, { ...asRefundEnded("failed"), refundRefusals: refusals });
  }

  return {
    refresh,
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

    returnMoney,

    /**
     * Refunds these tickets, or the whole order. They are voided first, so that nobody enters on a ticket whose money is
     * on its way back. `vet` sees the order as it is just before that, and throws to leave it alone.
     */
    async refund(seen: Order, tickets?: RefundedTickets[], vet?: (order: Order) => void): Promise<SettledOrder> {
      // A part is added to what has gone back already, which may include a dashboard refund that no webhook told of.
      const isSettled = seen.refundStatus === null || seen.refundStatus === "succeeded";
      let order: Order = tickets && seen.status === "paid" && isSettled ? await refresh(seen) : seen;
      for (;;) {
        vet?.(order);
        const change = changeForRefund(order, tickets, nextSweep());
        if (!change) break;
        order = await store.change(order, change);
      }
      if (order.refundStatus === "requested") return returnMoney(order);
      return order.refundStatus === "pending" ? refresh(order) : order;
    },
  };
}
