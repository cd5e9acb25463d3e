import { findMissingImages, saveImage } from "../content/image-store";
import type { ServerContext } from "../server/server-context";
import { readParkFolder } from "./folder/read-park-folder";

/** Publishes a park folder from inside the server's own process. Throws an OperatorError if the folder is invalid. */
export async function publishFolder({ db, content, now }: ServerContext, folder: string): Promise<void> {
  const { source, warnings, sendPictures } = await readParkFolder(folder, now());
  for (const warning of warnings) console.error(warning);
  await sendPictures({
    findMissing: (keys) => findMissingImages(db, keys),
    save: (key, bytes) => saveImage(db, key, bytes),
  });
  await content.publish(source);
}
