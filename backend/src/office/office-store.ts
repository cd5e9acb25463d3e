import { and, eq, getTableColumns, gte, isNotNull, lt, type SQL, sql } from "drizzle-orm";
import type { OfficeOrder } from "@park/domain/orders/office-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Database } from "../db/database";
import { admissions } from "../gate/gate-tables";
import { hasBuyerEmail } from "../orders/order-store";
import { orders } from "../orders/order-tables";

const { id: _id, ticketCode: _ticketCode, ...columnsWithoutSecrets } = getTableColumns(orders);

export function createOfficeStore(db: Database) {
  async function findAll(condition: SQL | undefined): Promise<OfficeOrder[]> {
    const rows = await db
      .select({ ...columnsWithoutSecrets, admitted: sql`coalesce(sum(${admissions.people}), 0)`.mapWith(Number) })
      .from(orders)
      .leftJoin(admissions, eq(admissions.orderId, orders.id))
      .where(and(condition, isNotNull(orders.visitDate)))
      .groupBy(orders.id)
      .orderBy(orders.createdAt, orders.orderNumber);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }

  return {
    withNumber: (orderNumber: string) => findAll(eq(orders.orderNumber, orderNumber)),
    boughtBy: (email: string) => findAll(hasBuyerEmail(email)),
    visitingOn: (date: ParkDate) => findAll(eq(orders.visitDate, date)),
    soldBetween: (start: Date, end: Date) => findAll(and(gte(orders.createdAt, start), lt(orders.createdAt, end))),
  };
}
