import { Command } from "commander";
import { checkCommand } from "./commands/check-command";
import { demoCommand } from "./commands/demo-command";
import { publishCommand } from "./commands/publish-command";
import { subscribersCommand } from "./commands/subscribers-command";

/** A command imports the server, the database or sharp only when it runs, so that the others start fast. */
export function createProgram(): Command {
  const program = new Command("wildlife-park").description("The server and staff tools of Wildlife Park Guide");
  for (const command of [demoCommand, checkCommand, publishCommand, subscribersCommand]) program.addCommand(command());
  return program;
}
