import { Command } from "commander";
import type { ListenOptions } from "../../server/start-server";
import { hostOption, portOption } from "../shared/listen-options";

export const serveCommand = () =>
  new Command("serve")
    .description("run in production, on PostgreSQL and Stripe; settings come from the environment")
    .addOption(portOption().env("PORT"))
    .addOption(hostOption().env("HOST"))
    .action(async (options: ListenOptions) => {
      const { runLive } = await import("../../server/run-live");
      const { explainOutage } = await import("../../db/database-errors");
      await runLive(options).catch(explainOutage);
    });
