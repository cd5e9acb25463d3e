import type { ParkEvent } from "@park/domain/content/content-schema";

/** Whole days, from `startDate` to `endDate` inclusive. */
export type CalendarEntry = Pick<ParkEvent, "id" | "title" | "description" | "startDate" | "endDate"> & {
  location: string;
};

/** Android never says whether the visitor went on to save the entry, so "offered" is all that can be known. */
export type CalendarOutcome = "offered" | "denied";
