import type { ParkDate } from "@park/domain/time/time-schema";
import { and, count, inArray } from "drizzle-orm";
import { readPublishedSource } from "../content/content-store";
import type { Database } from "../db/database";
import { orders } from "../orders/order-tables";
import { type PlacesSold, readPlacesSold } from "../orders/places";
import { expandCapacities, expandHours, todayIn } from "../content/park-calendar";
import type { ParkSource } from "../content/park-source";
import type { Preview } from "./publishing-schema";
import { compareSources } from "./compare-sources";
import { readReplacedValues } from "./publication-store";

/** What publishing a source would do. Changes nothing. */
export async function previewPublish(db: Database, source: ParkSource, now: number): Promise<Preview> {
  const today = todayIn(source, now);
  const previous = await readPublishedSource(db);
  const changes = compareSources(previous?.source, source, today);
  const replacedBy = await readReplacedValues(db, now);

  const openDates = (park: ParkSource) => expandHours(park.hours, today).flatMap((day) => (day.open ? day.date : []));
  const stillOpen = new Set(openDates(source));
  const closing = previous ? openDates(previous.source).filter((date) => !stillOpen.has(date)) : [];

  return {
    syncedAt: previous?.syncedAt ?? "",
    changes,
    undoing: changes.flatMap((change) =>
      change.edits.flatMap(({ after }, index) => {
        const publication = replacedBy.get(after);
        return publication ? { ...change, fields: change.fields.slice(index, index + 1), ...publication } : [];
      }),
    ),
    soldDaysClosed: await countOrdersOn(db, closing),
    overCapacity: previous ? findOverCapacity(previous.source, source, today, await readPlacesSold(db, today)) : [],
  };
}

function findOverCapacity(previous: ParkSource, next: ParkSource, today: ParkDate, sales: PlacesSold[]) {
  const [before, after] = [expandCapacities(previous, today), expandCapacities(next, today)];
  const soldByDate = new Map<ParkDate, number>();
  for (const { visitDate, places } of sales) soldByDate.set(visitDate, (soldByDate.get(visitDate) ?? 0) + places);

  const days = [...soldByDate].map(([date, sold]) => ({
    date,
    sold,
    was: before.days[date],
    capacity: after.days[date],
  }));
  const tickets = sales.map(({ visitDate, ticketTypeId, places }) => ({
    date: visitDate,
    ticketType: next.ticketTypes.find(({ id }) => id === ticketTypeId)?.name,
    sold: places,
    was: before.ticketTypes[ticketTypeId],
    capacity: after.ticketTypes[ticketTypeId],
  }));
  return [...days, ...tickets].flatMap(({ was = Infinity, capacity = Infinity, ...row }) =>
    capacity < was && capacity < row.sold ? { ...row, capacity } : [],
  );
}

/** A pending order counts too, since it may be paid at any moment. */
async function countOrdersOn(db: Database, dates: ParkDate[]): Promise<Preview["soldDaysClosed"]> {
  const rows = await db
    .select({ date: orders.visitDate, orders: count() })
    .from(orders)
    .where(and(inArray(orders.visitDate, dates), inArray(orders.status, ["paid", "pending"])))
    .groupBy(orders.visitDate)
    .orderBy(orders.visitDate);
  return rows.flatMap(({ date, ...sold }) => (date ? { date, ...sold } : []));
}
