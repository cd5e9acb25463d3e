import { z } from "zod";
import type { StaffClient } from "../cli/staff-client";
import { imageKeysSchema } from "../content/image-address";
import { readParkFolder } from "./folder/read-park-folder";
import { publishResultSchema } from "./park-source";

/** Publishes a park folder to a running server. Pictures go first, and show nowhere until the content names them. */
export async function sendFolder({ request }: StaffClient, folder: string) {
  const { source, warnings } = await readParkFolder(folder, {
    findMissing: async (keys) => (await request("/staff/images/missing", imageKeysSchema, { json: { keys } })).keys,
    save: (key, bytes) => request(`/staff/images/${key}`, z.unknown(), { method: "PUT", bytes: new Uint8Array(bytes) }),
  });
  const result = await request("/staff/content", publishResultSchema, { method: "PUT", json: source });
  return { ...result, source, warnings };
}
