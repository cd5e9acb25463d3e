import { parkDateSchema } from "@park/domain/time/time-schema";
import { z } from "zod";
import { storedCollection } from "./stored-records";

const sightingSchema = z.object({ speciesId: z.string(), date: parkDateSchema });

export function sightingId({ speciesId, date }: z.infer<typeof sightingSchema>): string {
  return `${date}/${speciesId}`;
}

/** One for each species on each day that it was seen. */
export const sightings = storedCollection({ name: "sighting", version: 1, schema: sightingSchema, idOf: sightingId });
