// PLACEHOLDER(publish)
import { Command } from "commander";

export const subscribersCommand = () => new Command("subscribers");
