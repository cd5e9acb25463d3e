import { z } from "zod";
import { imageKeysSchema } from "../../content/image-address";
import type { PictureDestination } from "../../publishing/folder/pictures";
import { readParkFolder } from "../../publishing/folder/read-park-folder";
import { previewSchema, publishResultSchema } from "../../publishing/publishing-schema";
import type { StaffClient } from "../shared/staff-client";
import { confirmOrStop, startProgress } from "../shared/terminal";
import { summarize } from "./park-summary";
import { describePreview, questionFor } from "./preview-text";

/** Previews, asks if need be, then publishes. Pictures go first, and show nowhere until the content names them. */
export async function runPublish(client: StaffClient, folder: string, { yes }: { yes?: boolean }): Promise<void> {
  const { source, warnings, sendPictures } = await readParkFolder(folder);
  for (const warning of warnings) console.error(warning);

  const preview = await client.request("/staff/content/preview", previewSchema, { json: source });
  for (const line of describePreview(preview, source.info.timeZone)) console.log(line);
  const question = questionFor(preview);
  if (question && !yes) await confirmOrStop(question, "publish", "Nothing was published.");

  await sendPictures(uploadsTo(client));
  const publisher = process.env.USER ?? process.env.USERNAME;
  const query = new URLSearchParams({ previewed: preview.syncedAt, ...(publisher && { publisher }) });
  const { changed, syncedAt } = await client.request(`/staff/content?${query}`, publishResultSchema, {
    method: "PUT",
    json: source,
  });
  console.log(
    changed
      ? `Published ${source.info.name} as version ${syncedAt}: ${summarize(source)}.`
      : `Nothing changed for visitors. ${source.info.name} stays at version ${syncedAt}.`,
  );
}

function uploadsTo({ request }: StaffClient): PictureDestination {
  let advance = () => {};
  return {
    async findMissing(keys) {
      const missing = await request("/staff/images/missing", imageKeysSchema, { json: { keys } });
      advance = startProgress("Uploading new pictures", missing.keys.length);
      return missing.keys;
    },
    async save(key, bytes) {
      await request(`/staff/images/${key}`, z.unknown(), { method: "PUT", bytes: new Uint8Array(bytes) });
      advance();
    },
  };
}
