import { readSyncAnswer } from "@park/domain/content/read-sync-answer";
import type { SyncAnswer } from "@park/domain/content/sync-schema";
import { apiClient } from "./api-client";

export async function fetchContentChanges(since: string | undefined): Promise<SyncAnswer> {
  const { data } = await apiClient.get<unknown>("/content/sync", { params: { since } });
  return readSyncAnswer(data);
}

export async function fetchImage(url: string): Promise<Uint8Array<ArrayBuffer>> {
  // A long timeout, because a booth frame can be a megabyte and these download in the background.
  const { data, headers } = await apiClient.get<ArrayBuffer>(url, { responseType: "arraybuffer", timeout: 120_000 });
  if (!String(headers["content-type"]).startsWith("image/")) throw new Error("The answer is not a picture.");
  return new Uint8Array(data);
}
