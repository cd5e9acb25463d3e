import { Command } from "commander";
import { version } from "../../../package.json";
import { admitCommand } from "./commands/admit-command";
import { checkCommand } from "./commands/check-command";
import { demoCommand } from "./commands/demo-command";
import { forgetCommand } from "./commands/forget-command";
import { moveCommand } from "./commands/move-command";
import { ordersCommand } from "./commands/orders-command";
import { publishCommand } from "./commands/publish-command";
import { refundCommand } from "./commands/refund-command";
import { serveCommand } from "./commands/serve-command";
import { subscribersCommand } from "./commands/subscribers-command";

const COMMANDS = [
  demoCommand,
  serveCommand,
  checkCommand,
  publishCommand,
  admitCommand,
  ordersCommand,
  refundCommand,
  moveCommand,
  forgetCommand,
  subscribersCommand,
];

/** A command imports the server, the database or sharp only when it runs, so that the others start fast. */
export function createProgram(): Command {
  const program = new Command("wildlife-park")
    .version(version)
    .description("The server and staff tools of Wildlife Park Guide");
  for (const command of COMMANDS) program.addCommand(command());
  return program;
}
