import { latLngSchema } from "@park/domain/geo/lat-lng";
import { timestampSchema } from "@park/domain/time/time-schema";
import { atom } from "jotai";
import { z } from "zod";
import { deletePhotoFile, savePhotoFile } from "@/services/photos/photo-files";
import { storedValue } from "./stored-records";

export const MAX_PARKING_NOTE_LENGTH = 80;

export const parkingDetailsSchema = z.object({
  note: z.string().trim().max(MAX_PARKING_NOTE_LENGTH, "parking.noteTooLong"),
});

const parkingSpotSchema = latLngSchema.extend({
  ...parkingDetailsSchema.shape,
  /** Absent for a pin dropped by hand. */
  accuracyM: z.number().optional(),
  /** The photo's file name in the photo folder, not a whole uri. */
  photoUri: z.string().optional(),
  savedAt: timestampSchema,
});
export type ParkingSpot = z.infer<typeof parkingSpotSchema>;

export const parkingSpotAtom = storedValue({ name: "parking", version: 1, schema: parkingSpotSchema });

/** A friend's spot keeps the time at which they saved it. */
type NewSpot = Omit<ParkingSpot, "photoUri" | "savedAt"> & { savedAt?: string };

/** Deletes the old spot and its photo only after the new ones are stored. */
export const saveParkingSpotAtom = atom(null, async (get, set, spot: NewSpot, pickedPhotoUri: string | undefined) => {
  const previous = get(parkingSpotAtom);
  const photo = pickedPhotoUri ? { name: `parking-${Date.now()}.jpg`, source: pickedPhotoUri } : undefined;
  try {
    if (photo) await savePhotoFile(photo.name, photo.source);
    await set(parkingSpotAtom, { savedAt: new Date().toISOString(), ...spot, photoUri: photo?.name });
  } catch (error) {
    await discardPhoto(photo?.name);
    throw error;
  }
  await discardPhoto(previous?.photoUri);
});

export const clearParkingSpotAtom = atom(null, async (get, set) => {
  const previous = get(parkingSpotAtom);
  await set(parkingSpotAtom, undefined);
  await discardPhoto(previous?.photoUri);
});

/** Ignores a failure: an undeleted file only wastes a little space, and must not fail the visitor's action. */
async function discardPhoto(name: string | undefined): Promise<void> {
  if (name) await deletePhotoFile(name).catch(() => undefined);
}
