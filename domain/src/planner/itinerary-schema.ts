import { z } from "zod";
import { latLngSchema } from "../geo/lat-lng";
import { clockTimeSchema, parkDateSchema } from "../time/time-schema";

/** Something marked "Want to see". Unlike a star it has no date or time: the planner finds one. */
export const wishSchema = z.object({ kind: z.enum(["species", "attraction", "show", "place"]), id: z.string() });
export type Wish = z.infer<typeof wishSchema>;

export const paceSchema = z.enum(["relaxed", "steady", "brisk"]);
export type Pace = z.infer<typeof paceSchema>;

const dayOptionsSchema = z.object({
  arrive: clockTimeSchema,
  leave: clockTimeSchema,
  pace: paceSchema,
  stepFree: z.boolean(),
  lunch: z.boolean(),
});
export type DayOptions = z.infer<typeof dayOptionsSchema>;

/** A wish, a star, a meeting point or lunch: one thing asked of the day, which is either covered or left out. */
const wantSchema = z.object({ id: z.string(), kind: z.enum(["wish", "appointment", "lunch"]), name: z.string() });
export type Want = z.infer<typeof wantSchema>;

/** Its times, like all in an itinerary but the options, are minutes since the park's midnight. */
const stopSchema = z.object({
  /** For a timed stop, the id of its schedule item or meeting point. */
  id: z.string(),
  kind: z.enum(["starred", "meeting", "show", "animal", "attraction", "place", "lunch"]),
  title: z.string(),
  placeId: z.string().optional(),
  position: latLngSchema,
  covers: z.array(wantSchema),
  opens: z.int(),
  /** Absent for a timed stop, which begins exactly when it opens. */
  endsBy: z.int().optional(),
  minutes: z.int(),
  extraMinutes: z.int(),
  status: z.enum(["pending", "done", "skipped"]),
});
export type Stop = z.infer<typeof stopSchema>;

const omissionSchema = z.discriminatedUnion("reason", [
  z.object({
    want: wantSchema,
    reason: z.enum(["notOnMap", "noRoute", "notShowing", "cancelled", "outsideVisit", "noTime"]),
  }),
  z.object({
    want: wantSchema,
    reason: z.literal("clash"),
    /** The title of the stop that was kept in its place. */
    rival: z.string(),
    walkMinutes: z.int(),
    /** From the end of one to the start of the other; negative if they overlap. */
    gapMinutes: z.int(),
  }),
]);
export type Omission = z.infer<typeof omissionSchema>;

/** Stores everything that its timeline needs, so that new park content cannot change it without a replan. */
export const itinerarySchema = z.object({
  date: parkDateSchema,
  options: dayOptionsSchema,
  /** What was done or skipped before the last replan, and how far the visitor had walked by then. */
  earlier: z.array(stopSchema),
  earlierMeters: z.number(),
  start: z.object({ position: latLngSchema, time: z.int(), atEntrance: z.boolean() }),
  stops: z.array(stopSchema),
  exit: latLngSchema,
  /** The walk between any two of the start, the stops and the exit, in that order. */
  meters: z.array(z.array(z.number())),
  leftOut: z.array(omissionSchema),
});
export type Itinerary = z.infer<typeof itinerarySchema>;
