import { Command } from "commander";

export const checkCommand = () =>
  new Command("check")
    .description("list every problem in a park folder, without publishing it")
    .argument("<dir>", "the park folder")
    .option("--json", "print only the content, as a full sync would give it")
    .action(async (dir: string, options: { json?: boolean }) => {
      const { runCheck } = await import("../publishing/run-check");
      await runCheck(dir, options);
    });
