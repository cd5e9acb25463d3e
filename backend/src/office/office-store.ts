import { and, eq, getTableColumns, gte, isNotNull, lt, type SQL, sql } from "drizzle-orm";
import type { OfficeOrder } from "@park/domain/orders/office-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Database } from "../db/database";
import { readInPages } from "../db/pages";
import { admissions } from "../gate/gate-tables";
import { hasBuyerEmail } from "../orders/order-store";
import { orders } from "../orders/order-tables";

const { id: _id, ticketCode: _ticketCode, ...columnsWithoutSecrets } = getTableColumns(orders);

/** The next page starts from `exactCreatedAt`. A Date would drop the microseconds, and rows would repeat. */
type ListedOrder = OfficeOrder & { exactCreatedAt: string };

export function createOfficeStore(db: Database) {
  const admitted = db
    .select({ people: sql`coalesce(sum(${admissions.people}), 0)` })
    .from(admissions)
    .where(eq(admissions.orderId, orders.id));

  async function findSome(condition: SQL | undefined, limit: number): Promise<ListedOrder[]> {
    const rows = await db
      .select({
        ...columnsWithoutSecrets,
        admitted: sql`${admitted}`.mapWith(Number),
        exactCreatedAt: sql<string>`${orders.createdAt}::text`,
      })
      .from(orders)
      .where(and(condition, isNotNull(orders.visitDate)))
      .orderBy(orders.createdAt, orders.orderNumber)
      .limit(limit);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }

  const after = ({ exactCreatedAt, orderNumber }: ListedOrder) =>
    sql`(${orders.createdAt}, ${orders.orderNumber}) > (${exactCreatedAt}::timestamptz, ${orderNumber})`;
  const findPages = (condition: SQL | undefined): AsyncIterable<OfficeOrder[]> =>
    readInPages<ListedOrder>((last, limit) => findSome(and(condition, last && after(last)), limit));

  return {
    withNumber: async (orderNumber: string): Promise<OfficeOrder | undefined> =>
      (await findSome(eq(orders.orderNumber, orderNumber), 1)).at(0),
    boughtBy: (email: string) => findPages(hasBuyerEmail(email)),
    visitingOn: (date: ParkDate) => findPages(eq(orders.visitDate, date)),
    soldBetween: (start: Date, end: Date) => findPages(and(gte(orders.createdAt, start), lt(orders.createdAt, end))),
  };
}
