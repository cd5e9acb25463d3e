import type { Forgotten, OfficeOrder, OrderSearch, RefundRequest } from "@park/domain/orders/office-schema";
import { addDays, toEpochMs, toParkMoment } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { ContentService } from "../content/content-service";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { readOrderNumber } from "../orders/order-codes";
import type { OrderServices } from "../orders/order-services";
import type { Order } from "../orders/order-tables";
import { waitForBulkTurn } from "../payments/bulk-pace";
import { deleteSubscriberByEmail } from "../subscriptions/subscription-store";
import { createOfficeStore } from "./office-store";

export interface OfficeContext {
  db: Database;
  now(): number;
  content: ContentService;
  orders: OrderServices;
}

export function createOfficeService({ db, now, content, orders }: OfficeContext) {
  const { store, settlement } = orders;
  const office = createOfficeStore(db);

  async function findByNumber(typed: string): Promise<OfficeOrder | undefined> {
    const orderNumber = readOrderNumber(typed);
    return orderNumber ? office.withNumber(orderNumber) : undefined;
  }

  /** The matching orders in pages, oldest first. */
  async function* search(query: OrderSearch): AsyncGenerator<OfficeOrder[]> {
    if (query.by === "email") return yield* office.boughtBy(query.email);
    if (query.by === "numberOrName") {
      return yield* office.withNumberOrName(readOrderNumber(query.text), query.text.split(/\s+/));
    }
    if (query.by === "number") {
      const order = await findByNumber(query.orderNumber);
      if (order) yield [order];
      return;
    }
    const timeZone = content.timeZone();
    const { date = toParkMoment(now(), timeZone).date } = query;
    const midnight = (days: number) => new Date(toEpochMs({ date: addDays(date, days), time: "00:00" }, timeZone));
    yield* query.by === "visitDate" ? office.visitingOn(date) : office.soldBetween(midnight(0), midnight(1));
  }

  /** Does something to an order, and returns it as it is afterwards. */
  async function actOn(typedNumber: string, act: (order: Order) => Promise<unknown>): Promise<OfficeOrder> {
    const orderNumber = readOrderNumber(typedNumber);
    const order = orderNumber && (await store.findByNumber(orderNumber));
    if (order) await act(order);
    const listed = order && (await office.withNumber(order.orderNumber));
    if (!listed) throw new ApiError(404, "not_found", "No order has that number.");
    return listed;
  }

  async function refund(request: RefundRequest): Promise<OfficeOrder> {
    if (request.withDay) await waitForBulkTurn(db, 1);
    return actOn(request.orderNumber, (order) =>
      settlement.refund(order, request.tickets, (current) => checkRefundable(current, request)),
    );
  }

  const move = (orderNumber: string, visitDate: ParkDate) =>
    actOn(orderNumber, (order) => orders.move(order, visitDate, { byStaff: true }));

  async function forget(email: string): Promise<Forgotten> {
    return { orders: await store.forgetBuyer(email), subscriptions: await deleteSubscriberByEmail(db, email) };
  }

  return { search, refund, move, forget };
}

function checkRefundable({ status, visitDate, lines }: Order, { tickets = [], withDay }: RefundRequest): void {
  if (status === "pending" || status === "failed") {
    throw new ApiError(409, "not_paid", `That order is ${status}, so there is nothing to refund.`);
  }
  if (withDay && withDay !== visitDate) throw new ApiError(409, "order_moved", "That order is now for another day.");
  for (const { ticketTypeId, refundedQty } of tickets) {
    const bought = lines.find((line) => line.ticketTypeId === ticketTypeId)?.qty ?? 0;
    if (refundedQty > bought) {
      throw new ApiError(422, "too_many_tickets", `That order has ${bought} of "${ticketTypeId}", not ${refundedQty}.`);
    }
  }
}
