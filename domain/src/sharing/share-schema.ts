import { z } from "zod";
import { latLngSchema } from "../geo/lat-lng";
import { clockTimeSchema, parkDateSchema, timestampSchema } from "../time/time-schema";

export const MAX_SHARED_PLAN_ITEMS = 60;
const MAX_SHARED_PLAN_MEETINGS = 10;
export const MAX_SHARED_NOTE_LENGTH = 80;

const label = z.string().min(1).max(200);
const note = z.string().max(MAX_SHARED_NOTE_LENGTH);

export const meetingShareSchema = latLngSchema.extend({
  kind: z.literal("meeting"),
  /** Absent for a dropped pin. */
  mapPointId: label.optional(),
  date: parkDateSchema,
  time: clockTimeSchema,
  note,
});
export type MeetingShare = z.infer<typeof meetingShareSchema>;

/** Schedule items are shared by id alone, so the friend sees each one's current time, or that it was cancelled. */
const planShareSchema = z
  .object({
    kind: z.literal("plan"),
    itemIds: z.array(label).max(MAX_SHARED_PLAN_ITEMS),
    meetings: z.array(meetingShareSchema).max(MAX_SHARED_PLAN_MEETINGS).optional(),
  })
  .refine(({ itemIds, meetings = [] }) => itemIds.length + meetings.length > 0);
export type PlanShare = z.infer<typeof planShareSchema>;

const parkingShareSchema = latLngSchema.extend({
  kind: z.literal("parking"),
  accuracyM: z.number().nonnegative().optional(),
  note,
  savedAt: timestampSchema,
});
export type ParkingShare = z.infer<typeof parkingShareSchema>;

/** Has no field for the order's id, which is the order's secret, nor for the buyer. */
export const ticketShareSchema = z.object({
  kind: z.literal("ticket"),
  orderNumber: label,
  visitDate: parkDateSchema,
  codePayload: label,
  lines: z.array(z.object({ name: label, qty: z.int().positive() })).min(1),
  /** Tells the newer of two links to one ticket. Links from 0.2.0 have none. */
  revision: z.int().optional(),
});
export type TicketShare = z.infer<typeof ticketShareSchema>;

/** What one visitor can hand to another. Parsing drops every field that is not named here. */
export const shareSchema = z.discriminatedUnion("kind", [
  planShareSchema,
  meetingShareSchema,
  parkingShareSchema,
  ticketShareSchema,
]);
export type Share = z.infer<typeof shareSchema>;
