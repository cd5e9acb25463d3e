import { Command } from "commander";
import { z } from "zod";
import { createStaffClient, serverOption } from "../staff-client";

export const publishCommand = () =>
  new Command("publish")
    .description("check a park folder and send it to a running server")
    .argument("<dir>", "the park folder")
    .addOption(serverOption())
    .action(async (dir: string, { server }: { server: string }) => {
      const { request } = createStaffClient(server);
      const { readParkFolder } = await import("../../publishing/folder/read-park-folder");
      const { publishResultSchema } = await import("../../publishing/park-source");
      const { summarize } = await import("../../publishing/park-summary");

      const { source, warnings } = await readParkFolder(dir, {
        findMissing: async (keys) =>
          (await request("/staff/images/missing", z.object({ keys: z.array(z.string()) }), { json: { keys } })).keys,
        save: (key, bytes) =>
          request(`/staff/images/${key}`, z.unknown(), { method: "PUT", bytes: new Uint8Array(bytes) }),
      });
      for (const warning of warnings) console.error(warning);

      const { changed, syncedAt } = await request("/staff/content", publishResultSchema, {
        method: "PUT",
        json: source,
      });
      console.log(
        changed
          ? `Published ${source.info.name} as version ${syncedAt}: ${summarize(source)}.`
          : `Nothing changed for visitors. ${source.info.name} stays at version ${syncedAt}.`,
      );
    });
