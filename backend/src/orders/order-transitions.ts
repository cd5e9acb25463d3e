import type { RefundedTickets, RefundStatus } from "@park/domain/orders/office-schema";
import type { FailureReason } from "@park/domain/orders/order-schema";
import { countTickets, totalMinor } from "@park/domain/orders/pricing";
import { standingLines } from "@park/domain/orders/ticket-rules";
import type { PaymentState, Refunds } from "../payments/card-processor";
import { newTicketCode } from "./order-codes";
import type { OrderChange } from "./order-store";
import type { Order } from "./order-tables";

export const asPaid = () => ({ status: "paid", ticketCode: newTicketCode(), sweepAt: null }) as const;

export const asFailed = (failureReason: FailureReason) => ({ status: "failed", failureReason, sweepAt: null }) as const;

/** The sweep follows each stage of a refund closely at first, however long the stage before it took. */
const asRefunding = (refundStatus: "requested" | "pending", sweepAt: Date) => ({ refundStatus, sweepAt, sweeps: 0 });

export const asRefundEnded = (refundStatus: "succeeded" | "failed" | null) => ({ refundStatus, sweepAt: null });

/**
 * The next step towards refunding these tickets, or the whole order, before any money moves. There is none once they
 * are void and their money has been asked for.
 */
export function changeForRefund(
  order: Order,
  tickets: readonly RefundedTickets[] | undefined,
  nextSweep: Date,
): OrderChange | undefined {
  const requested = asRefunding("requested", nextSweep);
  const again = order.refundStatus === "failed" ? requested : undefined;
  if (order.status !== "paid") return again;

  const lines = order.lines.map((line) => {
    const wanted = tickets?.find(({ ticketTypeId }) => ticketTypeId === line.ticketTypeId);
    const refundedQty = tickets ? (wanted?.refundedQty ?? 0) : line.qty;
    return refundedQty > (line.refundedQty ?? 0) ? { ...line, refundedQty } : line;
  });
  const [before, after] = [standingLines(order.lines), standingLines(lines)];
  if (after.length === 0) {
    const money = order.paymentId ? requested : asRefundEnded("succeeded");
    return { status: "refunded", refundDueMinor: order.totalMinor, ...money };
  }
  if (countTickets(after) === countTickets(before)) return again;

  const priceMinor = totalMinor(before) - totalMinor(after);
  if (priceMinor === 0) return { lines };
  return { lines, refundDueMinor: Math.min(order.totalMinor, promisedMinor(order) + priceMinor), ...requested };
}

/** All that the buyer has got back or is yet to, refunds from the processor's dashboard included. */
export const promisedMinor = (order: Pick<Order, "refundDueMinor" | "returnedMinor" | "refundPendingMinor">) =>
  Math.max(order.refundDueMinor, order.returnedMinor + order.refundPendingMinor);

/**
 * What a payment's state means for its order, if anything. The order must have been read before the state was, so that
 * old news cannot undo new. An order only moves forward: pending to paid or failed, and paid to refunded.
 */
export function changeFor(order: Order, state: PaymentState, nextSweep: Date): OrderChange | undefined {
  if (state.status === "failed") return order.status === "pending" ? asFailed(state.reason) : undefined;
  if (state.status !== "paid") return undefined;
  const news = state.refunds && newsOfRefunds(order, state.refunds, nextSweep);
  return order.status === "pending" ? { ...asPaid(), ...news } : news;
}

function newsOfRefunds(order: Order, refunds: Refunds, nextSweep: Date): OrderChange | undefined {
  const { returnedMinor, pendingMinor } = refunds;
  const refundStatus = refundStatusFor(order, refunds);
  const sameFigures = returnedMinor === order.returnedMinor && pendingMinor === order.refundPendingMinor;
  if (sameFigures && refundStatus === order.refundStatus) return undefined;

  // More than the park asked for, and the whole payment: somebody refunded the order in the dashboard.
  const isVoided = returnedMinor + pendingMinor >= order.totalMinor && order.refundDueMinor < order.totalMinor;
  const isOpen = refundStatus === "requested" || refundStatus === "pending";
  return {
    returnedMinor,
    refundPendingMinor: pendingMinor,
    ...(isVoided && { status: "refunded", refundDueMinor: order.totalMinor }),
    ...(refundStatus !== order.refundStatus &&
      (isOpen ? asRefunding(refundStatus, nextSweep) : asRefundEnded(refundStatus))),
  };
}

function refundStatusFor(order: Order, { returnedMinor, pendingMinor }: Refunds): RefundStatus | null {
  // Unless the request is still on its way, the processor had the money and the bank sent it back.
  if (returnedMinor + pendingMinor < order.refundDueMinor) {
    return order.refundStatus === "requested" ? "requested" : "failed";
  }
  if (pendingMinor > 0) return "pending";
  return returnedMinor > 0 ? "succeeded" : null;
}
