import { and, gt, gte } from "drizzle-orm";
import type { Capacities } from "@park/domain/orders/capacities";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Database } from "../db/database";
import { isSqlError, unwrapQueryError } from "../db/database-errors";
import { ApiError } from "../http/api-error";
import { type DayLimits, placesTaken } from "./order-tables";

/** What the trigger that counts places raises, when an order would take more than its limits leave. */
const SOLD_OUT_STATE = "WP001";

export type PlacesSold = typeof placesTaken.$inferSelect;

/** Places that are sold or held, by date and ticket type, from a date on. */
export function readPlacesSold(db: Database, from: ParkDate): Promise<PlacesSold[]> {
  const { visitDate, ticketTypeId, places } = placesTaken;
  return db
    .select()
    .from(placesTaken)
    .where(and(gte(visitDate, from), gt(places, 0)))
    .orderBy(visitDate, ticketTypeId);
}

export function limitsOn(date: ParkDate, capacities: Capacities): DayLimits {
  return { people: capacities.days[date], ticketTypes: capacities.ticketTypes };
}

/** For the `catch` of a statement that takes places. */
export function refuseIfSoldOut(error: unknown): never {
  const cause = unwrapQueryError(error);
  if (!isSqlError(cause) || cause.code !== SOLD_OUT_STATE) throw error;
  throw new ApiError(409, "sold_out", "Not enough tickets are left for that day.");
}
