import { isNotNull, sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { RefundStatus } from "@park/domain/orders/office-schema";
import type { FailureReason, OrderLine, OrderStatus } from "@park/domain/orders/order-schema";

/** The capacities that apply to one day. Whatever is not listed has no limit. */
export interface DayLimits {
  people?: number;
  ticketTypes: Record<string, number>;
}

export const orders = pgTable(
  "orders",
  {
    id: uuid("id").primaryKey(),
    orderNumber: text("order_number").notNull().unique(),
    status: text("status").$type<OrderStatus>().notNull(),
    /** Null for an id that was cancelled before its order arrived. */
    visitDate: date("visit_date"),
    lines: jsonb("lines").$type<OrderLine[]>().notNull(),
    totalMinor: integer("total_minor").notNull(),
    buyerName: text("buyer_name").notNull(),
    buyerEmail: text("buyer_email").notNull(),
    /** Set once. It is the only payment that may ever be confirmed for this order. */
    paymentId: text("payment_id").unique(),
    ticketCode: text("ticket_code").unique(),
    failureReason: text("failure_reason").$type<FailureReason>(),
    refundStatus: text("refund_status").$type<RefundStatus>(),
    /** What the payment's refunds should add up to, now that tickets have been voided. */
    refundDueMinor: integer("refund_due_minor").notNull().default(0),
    /** What the processor last said of the payment's refunds, those from its dashboard included. */
    returnedMinor: integer("returned_minor").notNull().default(0),
    refundPendingMinor: integer("refund_pending_minor").notNull().default(0),
    refundRefusals: integer("refund_refusals").notNull().default(0),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull(),
    /** When the sweep should next look at it. Null while no payment or refund is open. */
    sweepAt: timestamp("sweep_at", { withTimezone: true }),
    /** How often the sweep has looked at the open payment or refund, which sets how long it waits next. */
    sweeps: integer("sweeps").notNull().default(0),
    /** A trigger adds one whenever the status, the date, the lines or `entered` change. */
    revision: integer("revision").notNull().default(1),
    /** Whether the order has any admission. It is on this row, so that a move and a scan cannot both go through. */
    entered: boolean("entered").notNull().default(false),
    /** The date that was bought, and the revision that the latest move made. Both are null until the first move. */
    firstVisitDate: date("first_visit_date"),
    movedRevision: integer("moved_revision"),
    /** What the trigger behind `placesTaken` checks when this order takes places. */
    limits: jsonb("limits").$type<DayLimits>(),
  },
  (table) => [
    index("orders_visit_date").on(table.visitDate),
    index("orders_created_at").on(table.createdAt),
    index("orders_buyer_email").on(sql`lower(${table.buyerEmail})`),
    index("orders_sweep_at").on(table.sweepAt).where(isNotNull(table.sweepAt)),
  ],
);
export type Order = typeof orders.$inferSelect;

/** The unrefunded tickets of pending and paid orders. Only a trigger on `orders` writes it: see docs/orders.md. */
export const placesTaken = pgTable(
  "places_taken",
  {
    visitDate: date("visit_date").notNull(),
    ticketTypeId: text("ticket_type_id").notNull(),
    places: integer("places").notNull(),
  },
  (table) => [primaryKey({ columns: [table.visitDate, table.ticketTypeId] })],
);
