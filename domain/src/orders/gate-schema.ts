import { z } from "zod";
import { clockTimeSchema, parkDateSchema, timestampSchema } from "../time/time-schema";
import { orderLineSchema, uuidSchema } from "./order-schema";

export const scanSchema = z.object({
  /** Made by the gate, so that a scan whose answer was lost can be sent again without using up the ticket. */
  id: uuidSchema,
  /** A ticket code or an order number, as scanned or typed. */
  ticket: z.string().max(2000),
  /** How many enter now. Left out, everyone who may and has not entered yet. */
  people: z.int().min(1).max(999).optional(),
});
export type Scan = z.infer<typeof scanSchema>;

const partySchema = z.object({
  orderNumber: z.string(),
  lines: z.array(orderLineSchema),
  /** Given only for a typed order number, which proves less than a code does. */
  buyerName: z.string().optional(),
});

/** Tickets of the order that admit only later today. */
const notYetSchema = z.object({ name: z.string(), qty: z.int(), from: clockTimeSchema });
export type NotYet = z.infer<typeof notYetSchema>;

export const verdictSchema = z.discriminatedUnion("result", [
  partySchema.extend({
    result: z.literal("admit"),
    people: z.int(),
    remaining: z.int(),
    notYet: z.array(notYetSchema).optional(),
  }),
  partySchema.extend({ result: z.literal("too_early"), mayEnter: z.int(), notYet: z.array(notYetSchema) }),
  partySchema.extend({ result: z.literal("too_many"), remaining: z.int() }),
  partySchema.extend({ result: z.literal("already_used"), usedAt: timestampSchema, timeZone: z.string() }),
  partySchema.extend({ result: z.literal("wrong_day"), visitDate: parkDateSchema }),
  partySchema.extend({ result: z.enum(["refunded", "unpaid", "day_closed"]) }),
  z.object({ result: z.literal("unknown") }),
]);
export type Verdict = z.infer<typeof verdictSchema>;
