import type { FailureReason } from "@park/domain/orders/order-schema";
import type { PaymentState } from "../payments/card-processor";
import { newTicketCode } from "./order-codes";
import type { OrderChange } from "./order-store";
import type { Order } from "./order-tables";

export const asPaid = () => ({ status: "paid", ticketCode: newTicketCode(), sweepAt: null }) as const;

export const asFailed = (failureReason: FailureReason) => ({ status: "failed", failureReason, sweepAt: null }) as const;

/** The sweep follows each stage of a refund closely at first, however long the stage before it took. */
export const asRefunding = (refundStatus: "requested" | "pending", sweepAt: Date) =>
  ({ status: "refunded", refundStatus, sweepAt, sweeps: 0 }) as const;

/**
 * What a payment's state means for its order, if anything. The order must have been read before the state was, so that
 * old news cannot undo new. An order only moves forward: pending to paid or failed, and paid to refunded.
 */
export function changeFor(order: Order, state: PaymentState, nextSweep: Date): OrderChange | undefined {
  switch (state.status) {
    case "failed":
      return order.status === "pending" ? asFailed(state.reason) : undefined;
    case "paid":
      if (order.status === "pending") return asPaid();
      // The processor had taken a refund and now has none: the bank sent it back.
      return order.refundStatus === "pending" || order.refundStatus === "succeeded"
        ? { refundStatus: "failed", sweepAt: null }
        : undefined;
    case "refunded":
      if (state.settled) return { status: "refunded", refundStatus: "succeeded", sweepAt: null };
      return order.refundStatus === "pending" ? undefined : asRefunding("pending", nextSweep);
    default:
      return undefined;
  }
}
