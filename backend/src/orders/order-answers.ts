import type { OrderAnswer } from "@park/domain/orders/order-schema";
import type { OrderServices } from "./order-services";
import type { SettledOrder } from "./settlement-service";

type Calendar = Pick<OrderServices, "closedAmong">;

/** Orders as their buyers see them. */
export async function toAnswers(orders: SettledOrder[], { closedAmong }: Calendar): Promise<OrderAnswer[]> {
  const closed = await closedAmong(orders.flatMap(({ visitDate }) => visitDate ?? []));
  return orders.map((order) => ({
    id: order.id,
    orderNumber: order.orderNumber,
    status: order.status,
    totalMinor: order.totalMinor,
    visitDate: order.visitDate,
    lines: order.lines,
    codePayload: order.ticketCode,
    reason: order.failureReason ?? undefined,
    nextAction: order.nextAction,
    revision: order.revision,
    entered: order.entered,
    dayClosed: closed.some((date) => date === order.visitDate),
  }));
}

export async function toAnswer(order: SettledOrder, calendar: Calendar): Promise<OrderAnswer> {
  const [answer] = await toAnswers([order], calendar);
  return answer as OrderAnswer;
}
