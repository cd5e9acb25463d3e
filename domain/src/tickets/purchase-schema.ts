import { z } from "zod";
import { failureReasonSchema, orderAnswerSchema, orderLineSchema } from "../orders/order-schema";
import { parkDateSchema, timestampSchema } from "../time/time-schema";

/** The error codes with which the backend turns an order away. */
export const refusalCodeSchema = z.enum([
  "invalid",
  "price_changed",
  "order_conflict",
  "date_closed",
  "ticket_unavailable",
  "ticket_requires",
  "sold_out",
  "rate_limited",
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

const failureSchema = z.enum([...failureReasonSchema.options, ...refusalCodeSchema.options]);
export type Failure = z.infer<typeof failureSchema>;

/** A day, a party and its prices, as a screen shows them. */
const quoteSchema = z.object({ visitDate: parkDateSchema, lines: z.array(orderLineSchema) });
export type Quote = z.infer<typeof quoteSchema>;

export const basketSchema = z.object({
  date: parkDateSchema.optional(),
  /** The event from which that day was chosen. */
  eventId: z.string().optional(),
  quantities: z.record(z.string(), z.int()),
  /** Prices that the backend gave with a refusal, by ticket type. Each holds until a sync changes the listed one. */
  corrections: z.record(z.string(), z.object({ listedMinor: z.int(), priceMinor: z.int() })).optional(),
  /** What the buyer last confirmed. Nothing else is ever sent for payment. */
  agreed: quoteSchema.optional(),
  /** The buyer knows that they already hold the agreed tickets, and wants them again. */
  buyingAgain: z.boolean().optional(),
  /** Why the last payment for the agreed tickets failed. */
  failure: failureSchema.optional(),
  /** The id of the paid order that emptied this basket. */
  emptiedBy: z.string().optional(),
});
export type Basket = z.infer<typeof basketSchema>;

/** An order as the phone keeps it. */
export const ticketOrderSchema = orderAnswerSchema.omit({ nextAction: true }).extend({
  /** Absent until the backend has answered. */
  orderNumber: z.string().optional(),
  visitDate: parkDateSchema,
  buyerName: z.string(),
  buyerEmail: z.string(),
  createdAt: timestampSchema,
  /** Left out of My tickets, and kept only until its outcome is known and announced. */
  hidden: z.boolean().optional(),
  /** What a pending order is known to wait for. */
  waitingFor: z.enum(["answer", "bank"]).optional(),
  refusal: refusalCodeSchema.optional(),
  /** The window that has yet to tell the buyer how the payment ended. */
  announceIn: z.string().optional(),
  /** The days that the order was for, oldest first, until the buyer has been asked about their plan. */
  movedFrom: z.array(parkDateSchema).optional(),
});
export type TicketOrder = z.infer<typeof ticketOrderSchema>;

/** All that is stored about buying. Every window of the app shares it. */
export interface Purchase {
  basket: Basket;
  orders: TicketOrder[];
}

export const EMPTY_BASKET: Basket = { quantities: {} };
