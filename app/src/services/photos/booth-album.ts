import { deletePhotoFile, savePhotoFile } from "./photo-files";
import { importPhoto } from "./photo-import";

/** Large enough to look sharp in a three-column grid, with a twentieth of the photo's memory. */
const THUMBNAIL_LONG_EDGE = 480;

/** Relative names, because iOS moves the app's folder in an update. */
export interface BoothFiles {
  fileName: string;
  thumbnailName: string;
}

export async function deleteBoothFiles({ fileName, thumbnailName }: BoothFiles): Promise<void> {
  await Promise.all([deletePhotoFile(fileName), deletePhotoFile(thumbnailName)]);
}

/** Keeps an export and its thumbnail, then has `record` list them. If any step fails, no file is left behind. */
export async function keepBoothFiles(id: string, uri: string, record: (files: BoothFiles) => Promise<void>) {
  const files = { fileName: `booth-${id}.jpg`, thumbnailName: `booth-${id}-small.jpg` };
  try {
    await savePhotoFile(files.fileName, uri);
    await savePhotoFile(files.thumbnailName, (await importPhoto(uri, { longEdge: THUMBNAIL_LONG_EDGE })).uri);
    await record(files);
  } catch (error) {
    await deleteBoothFiles(files);
    throw error;
  }
}
