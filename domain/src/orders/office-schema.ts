import { z } from "zod";
import { emailSchema, personNameSchema } from "../people/contact-schema";
import { parkDateSchema, timestampSchema } from "../time/time-schema";
import { orderLineSchema, orderStatusSchema } from "./order-schema";

const orderNumberSchema = z.string().max(100);
/** A mistyped year could be one that the database cannot read. */
const searchDateSchema = parkDateSchema.startsWith("2");

/** A date that is left out means the park's today. */
export const orderSearchSchema = z.discriminatedUnion("by", [
  z.object({ by: z.literal("number"), orderNumber: orderNumberSchema }),
  z.object({
    by: z.literal("numberOrName"),
    text: personNameSchema.regex(/[\p{L}\p{N}]/u).describe("An order number, or words that the buyer's name holds"),
  }),
  z.object({ by: z.literal("email"), email: emailSchema }),
  z.object({ by: z.enum(["visitDate", "saleDate"]), date: searchDateSchema.optional() }),
]);
export type OrderSearch = z.infer<typeof orderSearchSchema>;

/** It names a total and not a step, so a request that is repeated or late refunds nothing more. */
const refundedTicketsSchema = z.object({
  ticketTypeId: z.string().max(200),
  refundedQty: z.int().min(1).describe("How many of this type are refunded afterwards, earlier refunds included"),
});
export type RefundedTickets = z.infer<typeof refundedTicketsSchema>;

/** Strict, since a misspelt `tickets` would otherwise refund the whole order. */
export const refundRequestSchema = z.strictObject({
  orderNumber: orderNumberSchema,
  tickets: z.array(refundedTicketsSchema).min(1).optional().describe("Left out, the whole order is refunded"),
  withDay: searchDateSchema
    .optional()
    .describe("The day that is being refunded. The request waits its turn, and is refused if the order has moved"),
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;

export const officeMoveRequestSchema = z.object({ orderNumber: orderNumberSchema, visitDate: parkDateSchema });

export const forgetRequestSchema = z.object({ email: emailSchema });
/** How many of each were erased. */
export const forgottenSchema = z.object({ orders: z.int(), subscriptions: z.int() });
export type Forgotten = z.infer<typeof forgottenSchema>;

/** `requested` has not reached the card processor yet; `pending` has, and waits there. */
const refundStatusSchema = z.enum(["requested", "pending", "succeeded", "failed"]);
export type RefundStatus = z.infer<typeof refundStatusSchema>;

/** An order as staff see it. Its id and its ticket code stay the buyer's secrets. */
export const officeOrderSchema = z.object({
  orderNumber: z.string(),
  status: orderStatusSchema,
  refundStatus: refundStatusSchema.nullable(),
  visitDate: parkDateSchema.nullable(),
  lines: z.array(orderLineSchema),
  totalMinor: z.int(),
  returnedMinor: z.int().describe("Money that the card processor has returned"),
  owedMinor: z.int().describe("Money of refunds that are requested, pending or failed"),
  admitted: z.int(),
  buyerName: z.string(),
  buyerEmail: z.string(),
  paymentId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OfficeOrder = z.infer<typeof officeOrderSchema>;

export const foundOrdersSchema = z.object({ orders: z.array(officeOrderSchema) });
