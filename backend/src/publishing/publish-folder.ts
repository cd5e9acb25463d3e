import { findMissingImages, saveImage } from "../content/image-store";
import type { ServerContext } from "../server/server-context";
import { readParkFolder } from "./folder/read-park-folder";

/** Publishes a park folder from inside the server's own process. Throws an OperatorError if the folder is invalid. */
export async function publishFolder({ db, content }: ServerContext, folder: string): Promise<void> {
  const { source, warnings } = await readParkFolder(folder, {
    findMissing: (keys) => findMissingImages(db, keys),
    save: (key, bytes) => saveImage(db, key, bytes),
  });
  for (const warning of warnings) console.error(warning);
  await content.publish(source);
}
