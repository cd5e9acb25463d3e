import {
  aboutPageSchema,
  attractionSchema,
  boothFrameSchema,
  guideSectionSchema,
  mapPointSchema,
  parkEventSchema,
  scheduleItemSchema,
  showSchema,
  speciesSchema,
  ticketTypeSchema,
} from "@park/domain/content/content-schema";
import { parkInfoSchema } from "@park/domain/content/park-info-schema";
import { isTimeZone } from "@park/domain/time/park-time";
import { clockTimeSchema, parkDateSchema } from "@park/domain/time/time-schema";
import { z } from "zod";
import { sanitizeRichText } from "./rich-text";

export const MAX_SOURCE_MB = 32;
/** Each row can become 366 items that every phone stores. */
export const MAX_TIMETABLE_ROWS = 500;

/** "YYYY-MM-DD", or "MM-DD" for that day in every year. */
const calendarDaySchema = z.union([parkDateSchema, z.string().regex(/^\d\d-\d\d$/)]);

/** The days on which a row applies. Whatever is left out does not limit them. */
const recurrenceSchema = z.object({
  from: calendarDaySchema.optional(),
  to: calendarDaySchema.optional(),
  /** Sunday is 0. */
  weekdays: z.array(z.int().min(0).max(6)),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

/** How many may be sold for one day. Null says outright that there is no limit. */
const capacitySchema = z.int().nonnegative().nullable();

const richTextSchema = z.string().overwrite(sanitizeRichText);
const richText = { body: richTextSchema };

/** A checked park folder. It says nothing about today, so the server can make any day's content from it. */
export const parkSourceSchema = z.object({
  info: parkInfoSchema.omit({ openDays: true, payment: true }).extend({
    timeZone: z.string().refine(isTimeZone),
    notice: z.object({ text: z.string(), until: calendarDaySchema }).optional(),
    socialLinks: z.array(z.object({ network: z.string(), url: z.url({ protocol: /^https?$/ }) })),
    policies: z.object({ privacy: richTextSchema.optional(), terms: richTextSchema.optional() }).optional(),
  }),
  hours: z.array(
    recurrenceSchema.extend({
      openTime: clockTimeSchema.optional(),
      closeTime: clockTimeSchema.optional(),
      capacity: capacitySchema.optional(),
    }),
  ),
  timetable: z
    .array(scheduleItemSchema.omit({ date: true, cancelled: true }).extend(recurrenceSchema.shape))
    .max(MAX_TIMETABLE_ROWS),
  changes: z.array(
    z.object({
      timetableId: z.string(),
      date: calendarDaySchema,
      cancelled: z.boolean(),
      start: clockTimeSchema.optional(),
      end: clockTimeSchema.optional(),
    }),
  ),
  events: z.array(parkEventSchema.extend({ yearly: z.boolean() })),
  species: z.array(speciesSchema.omit({ updatedAt: true })),
  mapPoints: z.array(mapPointSchema),
  attractions: z.array(attractionSchema),
  shows: z.array(showSchema),
  guide: z.array(guideSectionSchema.extend(richText)),
  about: aboutPageSchema.extend(richText),
  ticketTypes: z.array(ticketTypeSchema.extend({ capacity: capacitySchema.optional() })),
  boothFrames: z.array(boothFrameSchema),
});
export type ParkSource = z.infer<typeof parkSourceSchema>;
