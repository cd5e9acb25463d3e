import { parkDateSchema, timestampSchema, type ParkDate } from "@park/domain/time/time-schema";
import { atom } from "jotai";
import { z } from "zod";
import { deleteBoothFiles, keepBoothFiles } from "@/services/photos/booth-album";
import { createId } from "@/services/storage/ids";
import { storedCollection } from "./stored-records";

const boothPhotoSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  thumbnailName: z.string(),
  frameId: z.string(),
  /** The date of the visit on which the photo was taken. */
  date: parkDateSchema,
  createdAt: timestampSchema,
});
export type BoothPhoto = z.infer<typeof boothPhotoSchema>;

const stored = storedCollection({ name: "booth-photo", version: 1, schema: boothPhotoSchema, idOf: ({ id }) => id });

/** Newest first. */
export const boothPhotosAtom = atom((get) =>
  [...get(stored.allAtom)].sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
);

export const keepBoothPhotoAtom = atom(
  null,
  async (_get, set, uri: string, about: { frameId: string; date: ParkDate }) => {
    const id = createId();
    const createdAt = new Date().toISOString();
    await keepBoothFiles(id, uri, (files) => set(stored.saveAtom, { id, ...files, ...about, createdAt }));
  },
);

/** Deletes the record before the files, so that a failure never leaves a listed photo without its file. */
export const deleteBoothPhotoAtom = atom(null, async (_get, set, photo: BoothPhoto) => {
  await set(stored.removeAtom, photo.id);
  await deleteBoothFiles(photo);
});
