import type { OfficeOrder, OrderSearch } from "@park/domain/orders/office-schema";
import { addDays, toEpochMs, toParkMoment } from "@park/domain/time/park-time";
import type { ContentService } from "../content/content-service";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { readOrderNumber } from "../orders/order-codes";
import type { OrderServices } from "../orders/order-services";
import { createOfficeStore } from "./office-store";

export interface OfficeContext {
  db: Database;
  now(): number;
  content: ContentService;
  orders: OrderServices;
}

export function createOfficeService({ db, now, content, orders: { store, settlement } }: OfficeContext) {
  const office = createOfficeStore(db);

  async function findByNumber(typed: string): Promise<OfficeOrder | undefined> {
    const orderNumber = readOrderNumber(typed);
    return orderNumber ? office.withNumber(orderNumber) : undefined;
  }

  /** The matching orders in pages, oldest first. */
  async function* search(query: OrderSearch): AsyncGenerator<OfficeOrder[]> {
    if (query.by === "email") return yield* office.boughtBy(query.email);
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

  async function refund(typedNumber: string): Promise<OfficeOrder> {
    const listed = await findByNumber(typedNumber);
    const order = listed && (await store.findByNumber(listed.orderNumber));
    if (!order) throw new ApiError(404, "not_found", "No order has that number.");
    if (order.status === "pending" || order.status === "failed") {
      throw new ApiError(409, "not_paid", `That order is ${order.status}, so there is nothing to refund.`);
    }
    const { status, refundStatus } = order.refundStatus === "succeeded" ? order : await settlement.refund(order);
    return { ...listed, status, refundStatus };
  }

  return { search, refund };
}
