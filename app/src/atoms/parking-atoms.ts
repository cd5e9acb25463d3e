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
  /** A name in the photo folder. */
  photoUri: z.string().optional(),
  savedAt: timestampSchema,
});
export type ParkingSpot = z.infer<typeof parkingSpotSchema>;

export const parkingSpotAtom = storedValue({ name: "parking", version: 1, schema: parkingSpotSchema });

/** A friend's spot keeps the time at which they saved it. */
type NewSpot = Omit<ParkingSpot, "photoUri" | "savedAt"> & { savedAt?: string };

/** The old spot and its photo go only once the new ones are safely stored. */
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

/** A file that will not go wastes a little space, which is no reason to fail what the visitor asked for. */
async function discardPhoto(name: string | undefined): Promise<void> {
  if (name) await deletePhotoFile(name).catch(() => undefined);
}
