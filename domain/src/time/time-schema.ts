import { z } from "zod";

/** A day on the park's calendar, "YYYY-MM-DD". These sort and compare as plain strings. */
export const parkDateSchema = z.iso.date();
export type ParkDate = z.infer<typeof parkDateSchema>;

/** A time on the park's clocks, "HH:mm". These sort and compare as plain strings. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export type ClockTime = z.infer<typeof clockTimeSchema>;

export const timestampSchema = z.iso.datetime();
