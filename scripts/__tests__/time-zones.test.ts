import { execFileSync } from "node:child_process";
import path from "node:path";
import { tz } from "moment-timezone";
import { expect, test } from "vitest";
import { APP } from "../workspace";

// In a process of its own, because moment keeps one table of zones.
const READ_OFFSETS = `
  const { tz } = require("moment-timezone/moment-timezone");
  tz.load(JSON.parse(require("node:fs").readFileSync(process.argv[1], "utf8")));
  const instants = JSON.parse(process.argv[2]);
  console.log(JSON.stringify(tz.names().map((name) => [name, instants.map((at) => tz.zone(name).utcOffset(at))])));`;

test("the app's trimmed time-zone table agrees with the server's on every zone, until 2050", () => {
  const instants = ["2027-03-14T09:59Z", "2027-03-14T10:00Z", "2027-12-01", "2040-07-01", "2050-07-01"].map(Date.parse);
  const node = (...args) => execFileSync(process.execPath, args, { cwd: APP, encoding: "utf8" }).trim();
  const table = node("-p", `require(${JSON.stringify(path.join(APP, "time-zones.js"))}).writeTrimmedTimeZones()`);

  expect(JSON.parse(node("-e", READ_OFFSETS, table, JSON.stringify(instants)))).toEqual(
    tz.names().map((name) => [name, instants.map((at) => tz.zone(name).utcOffset(at) + 0)]),
  );
});
