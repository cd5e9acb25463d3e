import { Command } from "commander";
import { createStaffClient, serverOption } from "../shared/staff-client";

export const publishCommand = () =>
  new Command("publish")
    .description("check a park folder, show what it changes, and send it to a running server")
    .argument("<dir>", "the park folder")
    .addOption(serverOption())
    .option("-y, --yes", "do not ask before removing, undoing a publish, or closing a day with tickets sold")
    .action(async (dir: string, options: { server: string; yes?: boolean }) => {
      const client = createStaffClient(options.server);
      const { runPublish } = await import("../publishing/run-publish");
      await runPublish(client, dir, options);
    });
