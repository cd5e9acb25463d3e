import { Command } from "commander";

export const checkCommand = () =>
  new Command("check")
    .description("list every problem in a park folder, without publishing it")
    .argument("<dir>", "the park folder")
    .action(async (dir: string) => {
      const { readParkFolder } = await import("../../publishing/folder/read-park-folder");
      const { summarize } = await import("../../publishing/park-summary");
      const { source, warnings } = await readParkFolder(dir);
      for (const warning of warnings) console.error(warning);
      console.log(`${source.info.name} is ready to publish: ${summarize(source)}.`);
    });
