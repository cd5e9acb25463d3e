import { z } from "zod";
import { entryFromSchema, ticketTypeSchema } from "../content/content-schema";
import { apiErrorSchema } from "../http/api-error-schema";
import { emailSchema, personNameSchema } from "../people/contact-schema";
import { parkDateSchema, timestampSchema } from "../time/time-schema";

export const MAX_TICKETS_PER_TYPE = 10;

/** In lower case, as the database gives it back. */
export const uuidSchema = z.uuid().toLowerCase();

export const buyerSchema = z.object({ name: personNameSchema.min(1, "nameMissing"), email: emailSchema });
export type Buyer = z.infer<typeof buyerSchema>;

const requestedLineSchema = z.object({
  ticketTypeId: z.string().min(1).max(200),
  qty: z.int().min(0).max(MAX_TICKETS_PER_TYPE),
});
export type RequestedLine = z.infer<typeof requestedLineSchema>;

/** The address at which the app takes the buyer back from the bank's web page. Stripe's SDK chose its form. */
export const APP_RETURN_URL = "wildlifepark://safepay";

export const orderRequestSchema = z.object({
  id: uuidSchema,
  visitDate: parkDateSchema,
  lines: z
    .array(requestedLineSchema)
    .refine((lines) => lines.some((line) => line.qty > 0), "Choose at least one ticket")
    .refine(
      (lines) => new Set(lines.map((line) => line.ticketTypeId)).size === lines.length,
      "List each ticket type once",
    ),
  buyer: buyerSchema,
  expectedTotalMinor: z.int().nonnegative(),
  /** Absent only when there is nothing to pay. */
  paymentToken: z.string().min(1).max(255).optional(),
  /** Sent only by an app that listens for this address. Anywhere else it would strand the buyer on a blank page. */
  returnUrl: z.literal(APP_RETURN_URL).optional(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

/** A line keeps its own name, price and terms, so that a later price list cannot rewrite a sale. */
export const orderLineSchema = z.object({
  ticketTypeId: z.string(),
  name: z.string(),
  qty: z.int(),
  priceMinor: z.int(),
  entryFrom: entryFromSchema.optional(),
  /** How many of `qty` were refunded as part of an order that still stands. */
  refundedQty: z.int().optional(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderStatusSchema = z.enum(["pending", "paid", "failed", "refunded"]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const failureReasonSchema = z.enum([
  "card_declined",
  "insufficient_funds",
  "expired_card",
  "incorrect_details",
  "authentication_failed",
  "cancelled",
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** The bank wants the buyer to confirm the payment (3-D Secure). */
const nextActionSchema = z.object({ type: z.literal("authenticate"), clientSecret: z.string() });
export type NextAction = z.infer<typeof nextActionSchema>;

export const orderAnswerSchema = z.object({
  id: z.uuid(),
  orderNumber: z.string(),
  status: orderStatusSchema,
  totalMinor: z.int(),
  /** Null for an id that was cancelled before its order arrived. */
  visitDate: parkDateSchema.nullable(),
  lines: z.array(orderLineSchema),
  codePayload: z.string().nullable(),
  reason: failureReasonSchema.optional(),
  nextAction: nextActionSchema.optional(),
  /** Grows with every change to the order. An answer with a lower one is old news. */
  revision: z.int().optional(),
  /** Somebody has entered on this order. */
  entered: z.boolean().optional(),
  /** The park has closed the order's day. It stays known after that day has passed. */
  dayClosed: z.boolean().optional(),
});
export type OrderAnswer = z.infer<typeof orderAnswerSchema>;

export const moveRequestSchema = z.object({
  visitDate: parkDateSchema,
  /** The revision that the sender saw. With it, a request that arrives late cannot undo a later move. */
  revision: z.int().optional(),
});

export const findRequestSchema = z.object({ orderNumber: z.string().max(100), email: z.string().max(300) });
export type FindRequest = z.infer<typeof findRequestSchema>;

/** A found order also has what the buyer's phone noted when it was bought. */
export const foundOrderSchema = orderAnswerSchema.extend({
  visitDate: parkDateSchema,
  buyerName: z.string(),
  createdAt: timestampSchema,
});
export type FoundOrder = z.infer<typeof foundOrderSchema>;

/** What anyone who holds a ticket's code may know. It has no id, buyer or prices. */
export const ticketStatusSchema = orderAnswerSchema.pick({ status: true, revision: true, dayClosed: true }).extend({
  visitDate: parkDateSchema,
  lines: z.array(orderLineSchema.omit({ priceMinor: true })),
});
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

/** How the app reads an answer: a reason or a next step that only a newer server knows counts as not given. */
export const tolerantOrderAnswerSchema = orderAnswerSchema.extend({
  reason: orderAnswerSchema.shape.reason.catch(undefined),
  nextAction: orderAnswerSchema.shape.nextAction.catch(undefined),
});

/** Keeps the address of `GET /orders` well within what proxies allow. */
export const MAX_ORDERS_PER_READ = 100;

export const priceChangedSchema = apiErrorSchema.extend({
  code: z.literal("price_changed"),
  ticketTypes: z.array(ticketTypeSchema),
});
