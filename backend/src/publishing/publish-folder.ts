import { findMissingImages, saveImage } from "../content/image-store";
import { readParkFolder } from "./folder/read-park-folder";
import { type PublishingContext, publishSource } from "./publishing-service";

/** Publishes a park folder from inside the server's own process. Throws an OperatorError if the folder is invalid. */
export async function publishFolder(context: PublishingContext, folder: string): Promise<void> {
  const { db, now } = context;
  const { source, warnings, sendPictures } = await readParkFolder(folder, now());
  for (const warning of warnings) console.error(warning);
  await sendPictures({
    findMissing: (keys) => findMissingImages(db, keys),
    save: (key, bytes) => saveImage(db, key, bytes),
  });
  await publishSource(context, source);
}
