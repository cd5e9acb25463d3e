import { InvalidArgumentError, Option } from "commander";

export const hostOption = () => new Option("--host <h>", "0.0.0.0 opens it to the network").default("127.0.0.1");

export const portOption = () =>
  new Option("--port <n>", "0 picks a free one").default(4000).argParser((text) => {
    if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
    throw new InvalidArgumentError("Give a number from 0 to 65535.");
  });
