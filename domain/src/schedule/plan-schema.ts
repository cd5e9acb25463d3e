import { z } from "zod";
import { scheduleItemSchema } from "../content/content-schema";
import { latLngSchema } from "../geo/lat-lng";
import { clockTimeSchema, parkDateSchema, timestampSchema } from "../time/time-schema";

const plannedSchema = z.object({
  date: parkDateSchema,
  /** Names the system's notification. Absent while the visitor has this reminder switched off. */
  reminderId: z.string().optional(),
  addedAt: timestampSchema,
});

export const planItemSchema = plannedSchema.extend({
  scheduleItemId: z.string(),
  /** The item when it was starred, so that the plan can say that it has moved, and still show it once it has gone. */
  asStarred: scheduleItemSchema.pick({
    title: true,
    type: true,
    start: true,
    end: true,
    showId: true,
    mapPointId: true,
  }),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const meetingSchema = plannedSchema.extend({
  id: z.string(),
  time: clockTimeSchema,
  note: z.string(),
  position: latLngSchema,
  /** Absent for a dropped pin. */
  mapPointId: z.string().optional(),
});
export type Meeting = z.infer<typeof meetingSchema>;
