import { z } from "zod";
import { timestampSchema } from "../time/time-schema";
import {
  type AboutPage,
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
} from "./content-schema";
import { type ParkInfo, parkInfoSchema } from "./park-info-schema";

/** Rows come in no promised order: whoever shows them sorts them. */
export const collectionsSchema = z.object({
  species: z.array(speciesSchema),
  mapPoints: z.array(mapPointSchema),
  attractions: z.array(attractionSchema),
  shows: z.array(showSchema),
  schedule: z.array(scheduleItemSchema),
  events: z.array(parkEventSchema),
  guide: z.array(guideSectionSchema),
  ticketTypes: z.array(ticketTypeSchema),
  boothFrames: z.array(boothFrameSchema),
});
export type Collections = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof Collections;

const collectionNameSchema = collectionsSchema.keyof();
export const COLLECTION_NAMES = collectionNameSchema.options;

/** Everything that the park has published, at one version. */
export const parkContentSchema = collectionsSchema.extend({ about: aboutPageSchema, parkInfo: parkInfoSchema });
export type ParkContent = Collections & { about: AboutPage; parkInfo: ParkInfo };

/**
 * Changes whenever `parkContentSchema` does, which a test enforces. An app drops the fields and rows that it does not
 * know, so one that finds its content stored under another fingerprint asks for everything again.
 */
export const CONTENT_SCHEMA_FINGERPRINT = "3ccdf222";

/** What this release's server sends. The app reads answers with `readSyncAnswer`, which also accepts a newer server's. */
export const syncAnswerSchema = collectionsSchema.extend({
  syncedAt: timestampSchema,
  full: z.boolean(),
  about: aboutPageSchema.nullable(),
  parkInfo: parkInfoSchema.nullable(),
  deleted: z.record(collectionNameSchema, z.array(z.string())),
});
export type SyncAnswer = Omit<z.infer<typeof syncAnswerSchema>, "parkInfo"> & { parkInfo: ParkInfo | null };
