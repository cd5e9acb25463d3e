import type { SyncAnswer } from "@park/domain/content/sync-schema";
import { toEpochMs } from "@park/domain/time/park-time";
import { answerSince } from "../../content/content-changes";
import { buildContent } from "../../content/build-content";
import { readParkFolder } from "../../publishing/folder/read-park-folder";
import { todayIn } from "../../content/park-calendar";
import type { ParkSource } from "../../content/park-source";
import { summarize } from "./park-summary";

export async function runCheck(folder: string, { json }: { json?: boolean }): Promise<void> {
  const { source, warnings, checkPictures } = await readParkFolder(folder);
  for (const warning of warnings) console.error(warning);
  await checkPictures();
  console.log(
    json ? JSON.stringify(asFullSync(source)) : `${source.info.name} is ready to publish: ${summarize(source)}.`,
  );
}

/** As a demo would answer. It is dated at the park's midnight, so that two folders' content can be compared as text. */
function asFullSync(source: ParkSource): SyncAnswer {
  const today = todayIn(source, Date.now());
  const syncedAt = new Date(toEpochMs({ date: today, time: "00:00" }, source.info.timeZone)).toISOString();
  const content = buildContent(source, {
    today,
    payment: { processor: "local" },
    updatedAt: syncedAt,
    previous: undefined,
  });
  return answerSince({ syncedAt, content, versions: [] }, undefined);
}
