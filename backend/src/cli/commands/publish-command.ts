import { Command } from "commander";
import { createStaffClient, serverOption } from "../staff-client";

export const publishCommand = () =>
  new Command("publish")
    .description("check a park folder and send it to a running server")
    .argument("<dir>", "the park folder")
    .addOption(serverOption())
    .action(async (dir: string, { server }: { server: string }) => {
      const client = createStaffClient(server);
      const { sendFolder } = await import("../../publishing/send-folder");
      const { summarize } = await import("../../publishing/park-summary");
      const { changed, syncedAt, source, warnings } = await sendFolder(client, dir);
      for (const warning of warnings) console.error(warning);
      console.log(
        changed
          ? `Published ${source.info.name} as version ${syncedAt}: ${summarize(source)}.`
          : `Nothing changed for visitors. ${source.info.name} stays at version ${syncedAt}.`,
      );
    });
