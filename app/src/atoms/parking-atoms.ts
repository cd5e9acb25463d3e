import { latLngSchema } from "@park/domain/geo/lat-lng";
import { timestampSchema } from "@park/domain/time/time-schema";
import { z } from "zod";
import { storedValue } from "./stored-records";

export const MAX_PARKING_NOTE_LENGTH = 80;

const parkingSpotSchema = latLngSchema.extend({
  /** Absent for a pin dropped by hand. */
  accuracyM: z.number().optional(),
  note: z.string().max(MAX_PARKING_NOTE_LENGTH),
  /** A name in the photo folder. */
  photoUri: z.string().optional(),
  savedAt: timestampSchema,
});
export type ParkingSpot = z.infer<typeof parkingSpotSchema>;

export const parkingSpotAtom = storedValue({ name: "parking", version: 1, schema: parkingSpotSchema });
