import { and, eq, getTableColumns, gte, isNotNull, lt, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { OfficeOrder } from "@park/domain/orders/office-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Database } from "../db/database";
import { readInPages } from "../db/pages";
import { admissions } from "../gate/gate-tables";
import { hasBuyerEmail } from "../orders/order-store";
import { orders } from "../orders/order-tables";
import { promisedMinor } from "../orders/order-transitions";

const { id: _id, ticketCode: _ticketCode, ...columnsWithoutSecrets } = getTableColumns(orders);

/** The next page starts from `exactCreatedAt`. A Date would drop the microseconds, and rows would repeat. */
type ListedOrder = OfficeOrder & { exactCreatedAt: string };

/** Text without its case, accents, spaces and punctuation. */
const folded = (text: SQLWrapper | string) =>
  sql`lower(regexp_replace(normalize(${text}::text, nfkd), ${"[\u0300-\u036f’[:space:][:punct:]]"}, '', 'g'))`;

const hasInName = (word: string) => sql`strpos(${folded(orders.buyerName)}, ${folded(word)}) > 0`;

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
    return rows.map((row) => ({
      ...row,
      owedMinor: promisedMinor(row) - row.returnedMinor,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  const after = ({ exactCreatedAt, orderNumber }: ListedOrder) =>
    sql`(${orders.createdAt}, ${orders.orderNumber}) > (${exactCreatedAt}::timestamptz, ${orderNumber})`;
  const findPages = (condition: SQL | undefined): AsyncIterable<OfficeOrder[]> =>
    readInPages<ListedOrder>((last, limit) => findSome(and(condition, last && after(last)), limit));

  return {
    withNumber: async (orderNumber: string): Promise<OfficeOrder | undefined> =>
      (await findSome(eq(orders.orderNumber, orderNumber), 1)).at(0),
    /** An eight-letter name looks like an order number, so text that could be either is tried as both. */
    withNumberOrName: (orderNumber: string | undefined, words: string[]) =>
      findPages(or(orderNumber ? eq(orders.orderNumber, orderNumber) : undefined, and(...words.map(hasInName)))),
    boughtBy: (email: string) => findPages(hasBuyerEmail(email)),
    visitingOn: (date: ParkDate) => findPages(eq(orders.visitDate, date)),
    soldBetween: (start: Date, end: Date) => findPages(and(gte(orders.createdAt, start), lt(orders.createdAt, end))),
  };
}
