import { imageKeyOf } from "../../../content/image-address";
import { readParkFolder } from "../../folder/read-park-folder";
import { writeParkFolder, type ParkFiles } from "./park-folder-fixture";

const NOW = Date.parse("2027-06-15T17:00:00Z");

/** Reads the smallest park with these files added, as far as its finished pictures. */
export async function read(files: ParkFiles) {
  const saved = new Map<string | undefined, Buffer>();
  const park = await readParkFolder(writeParkFolder(files), NOW);
  await park.sendPictures({ findMissing: async (keys) => keys, save: async (key, bytes) => saved.set(key, bytes) });
  return { ...park, bytesOf: (url: string) => saved.get(imageKeyOf(url)) };
}

export const problemsIn = (files: ParkFiles): Promise<string> =>
  read(files).then(
    () => "",
    (error) => error.message,
  );
