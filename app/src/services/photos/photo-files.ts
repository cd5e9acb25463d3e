import { openFileFolder } from "../storage/file-folder";
import { readBytes } from "../storage/read-bytes";

const folder = openFileFolder("photos");

/** Keeps a temporary file under `name`, which is what a record should store. Rejects on a full disk. */
export async function savePhotoFile(name: string, uri: string): Promise<void> {
  await folder.write(name, await readBytes(uri));
}

export const { resolve: resolvePhotoFile, remove: deletePhotoFile } = folder;
