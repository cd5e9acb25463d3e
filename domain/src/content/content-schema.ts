import { z } from "zod";
import { latLngSchema } from "../geo/lat-lng";
import { clockTimeSchema, parkDateSchema, timestampSchema } from "../time/time-schema";

const id = z.string().min(1);

export const speciesGroupSchema = z.enum(["mammal", "reptile", "bird", "other"]);
export type SpeciesGroup = z.infer<typeof speciesGroupSchema>;

export const conservationStatusSchema = z.enum(["LC", "NT", "VU", "EN", "CR", "EW", "EX", "DD", "NE"]);
export type ConservationStatus = z.infer<typeof conservationStatusSchema>;

export const speciesSchema = z.object({
  id,
  commonName: z.string(),
  scientificName: z.string(),
  group: speciesGroupSchema,
  description: z.string(),
  habitat: z.string(),
  diet: z.string(),
  conservationStatus: conservationStatusSchema,
  facts: z.array(z.string()),
  imageUrls: z.array(z.string()),
  mapPointIds: z.array(id),
  updatedAt: timestampSchema,
});
export type Species = z.infer<typeof speciesSchema>;

export const mapCategorySchema = z.enum([
  "animal",
  "show",
  "attraction",
  "food",
  "restroom",
  "firstaid",
  "exit",
  "parking",
]);
export type MapCategory = z.infer<typeof mapCategorySchema>;

export const mapPointSchema = latLngSchema.extend({
  id,
  name: z.string(),
  category: mapCategorySchema,
  description: z.string(),
  imageUrl: z.string().optional(),
  speciesId: id.optional(),
  attractionId: id.optional(),
  /** The place through which this one is reached, as safari animals are through the start of the drive. */
  seenFrom: id.optional(),
  /** Set on the one place where a visit starts and ends. */
  mainEntrance: z.literal(true).optional(),
});
export type MapPoint = z.infer<typeof mapPointSchema>;

export const attractionSchema = z.object({
  id,
  name: z.string(),
  description: z.string(),
  openTime: clockTimeSchema.optional(),
  closeTime: clockTimeSchema.optional(),
  /** How long a visit usually takes, for planning the day. */
  durationMin: z.int().positive().optional(),
  accessibility: z.string(),
  imageUrl: z.string().optional(),
  mapPointId: id,
});
export type Attraction = z.infer<typeof attractionSchema>;

export const showSchema = z.object({
  id,
  title: z.string(),
  description: z.string(),
  durationMin: z.int().positive(),
  imageUrl: z.string().optional(),
  mapPointId: id,
});
export type Show = z.infer<typeof showSchema>;

export const scheduleTypeSchema = z.enum(["show", "feeding", "talk", "other"]);
export type ScheduleType = z.infer<typeof scheduleTypeSchema>;

export const scheduleItemSchema = z.object({
  id,
  date: parkDateSchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
  type: scheduleTypeSchema,
  showId: id.optional(),
  title: z.string(),
  mapPointId: id.optional(),
  cancelled: z.boolean(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export const parkEventSchema = z.object({
  id,
  title: z.string(),
  description: z.string(),
  startDate: parkDateSchema,
  endDate: parkDateSchema,
  imageUrl: z.string().optional(),
  ticketTypeIds: z.array(id),
});
export type ParkEvent = z.infer<typeof parkEventSchema>;

export const guideSectionSchema = z.object({ id, order: z.int(), title: z.string(), body: z.string() });
export type GuideSection = z.infer<typeof guideSectionSchema>;

export const aboutPageSchema = z.object({ body: z.string(), imageUrls: z.array(z.string()) });
export type AboutPage = z.infer<typeof aboutPageSchema>;

/** The earliest entry on a ticket: a time of day, or a time counted back from that day's closing. */
export const entryFromSchema = z.union([
  z.object({ time: clockTimeSchema }),
  z.object({ minutesBeforeClosing: z.int().positive() }),
]);
export type EntryFrom = z.infer<typeof entryFromSchema>;

export const ticketTypeSchema = z.object({
  id,
  name: z.string(),
  description: z.string().optional(),
  /** Its row in the park's price list, which is the order that checkout shows. */
  order: z.int(),
  priceMinor: z.int().nonnegative(),
  currency: z.literal("USD"),
  validFrom: parkDateSchema.optional(),
  validTo: parkDateSchema.optional(),
  active: z.boolean(),
  entryFrom: entryFromSchema.optional(),
  /** Ids of ticket types. An order with this type needs a ticket of at least one of them. */
  requires: z.array(z.string()).optional(),
});
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const boothFrameSchema = z.object({
  id,
  name: z.string(),
  overlayUrl: z.string(),
  /** The overlay's size in pixels, which gives the picture its shape. */
  width: z.int().positive(),
  height: z.int().positive(),
  stickerUrls: z.array(z.string()),
});
