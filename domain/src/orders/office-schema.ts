import { z } from "zod";
import { emailSchema } from "../people/contact-schema";
import { parkDateSchema, timestampSchema } from "../time/time-schema";
import { orderLineSchema, orderStatusSchema } from "./order-schema";

const orderNumberSchema = z.string().max(100);
/** A mistyped year could be one that the database cannot read. */
const searchDateSchema = parkDateSchema.startsWith("2");

/** A date that is left out means the park's today. */
export const orderSearchSchema = z.discriminatedUnion("by", [
  z.object({ by: z.literal("number"), orderNumber: orderNumberSchema }),
  z.object({ by: z.literal("email"), email: emailSchema }),
  z.object({ by: z.enum(["visitDate", "saleDate"]), date: searchDateSchema.optional() }),
]);
export type OrderSearch = z.infer<typeof orderSearchSchema>;

export const refundRequestSchema = z.object({ orderNumber: orderNumberSchema });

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
  admitted: z.int(),
  buyerName: z.string(),
  buyerEmail: z.string(),
  paymentId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OfficeOrder = z.infer<typeof officeOrderSchema>;

export const foundOrdersSchema = z.object({ orders: z.array(officeOrderSchema) });
