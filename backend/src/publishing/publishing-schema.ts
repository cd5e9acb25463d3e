import { parkDateSchema, timestampSchema } from "@park/domain/time/time-schema";
import { z } from "zod";

const changeSchema = z.object({
  action: z.enum(["added", "changed", "removed"]),
  /** What it is, in words: "species", "ticket type", or "day" for one date's opening hours. */
  kind: z.string(),
  name: z.string(),
  /** What differs in something that changed. Values too long for one line are left out. */
  fields: z.array(z.object({ name: z.string(), before: z.string().optional(), after: z.string().optional() })),
});
export type PreviewedChange = z.infer<typeof changeSchema>;

export const previewSchema = z.object({
  /** The version that was compared, or "" before the first publish. */
  syncedAt: z.string(),
  changes: z.array(changeSchema),
  /** The parts of those changes that reverse a recent publish, each with that publish. */
  undoing: z.array(changeSchema.extend({ publisher: z.string().nullable(), publishedAt: timestampSchema })),
  /** The days that would close although tickets have been sold for them. */
  soldDaysClosed: z.array(z.object({ date: parkDateSchema, orders: z.int() })),
  /** Where a capacity would be lowered below what is sold or held. With no ticket type's name, it is the day's own. */
  overCapacity: z.array(
    z.object({ date: parkDateSchema, ticketType: z.string().optional(), capacity: z.int(), sold: z.int() }),
  ),
});
export type Preview = z.infer<typeof previewSchema>;

export const publishRequestSchema = z.object({
  publisher: z.string().max(100).optional().describe("Whom to name if a later publish would undo this one"),
  previewed: z
    .string()
    .optional()
    .describe("The preview's `syncedAt`. If somebody has published since, nothing is applied"),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const publishResultSchema = z.object({ syncedAt: z.string(), changed: z.boolean() });
export type PublishResult = z.infer<typeof publishResultSchema>;
