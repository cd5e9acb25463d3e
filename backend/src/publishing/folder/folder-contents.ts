import { posix } from "node:path";
import { POLICY_NAMES } from "@park/domain/content/park-info-schema";
import { foldForSearch } from "@park/domain/text/search-text";
import type { ParkFolder } from "./park-folder";

const TABLES = [
  "hours",
  "timetable",
  "changes",
  "species",
  "attractions",
  "shows",
  "events",
  "frames",
  "tickets",
] as const;
export type TableName = (typeof TABLES)[number];

/** Excel saves "Unicode Text" as .txt. */
const TABLE_FILE = /^(\w+)\.(?:csv|tsv|txt|xlsx)$/i;
const OTHER_NAMES = ["park.yaml", "map.geojson", "about.md", "guide", "images"];
/** These have a warning of their own when absent, so a terms.pdf of the team's need not stop a publish. */
const POLICY_FILES = POLICY_NAMES.map((name) => `${name}.md`);
const PAPERWORK = /^(readme|licen[cs]e|credits)/i;

export function filesOfTable({ names }: ParkFolder, table: TableName): string[] {
  return names.filter((name) => TABLE_FILE.exec(name)?.[1]?.toLowerCase() === table);
}

/** A missing file unpublishes its rows, so a near miss such as species.ods or "species (1).csv" is an error. */
export function reportUnknownFiles(folder: ParkFolder): void {
  const { names, problems } = folder;
  const known = [...OTHER_NAMES, ...POLICY_FILES, ...TABLES.flatMap((table) => filesOfTable(folder, table))];
  const absent = [
    ...OTHER_NAMES.filter((name) => !names.includes(name)),
    ...TABLES.filter((table) => filesOfTable(folder, table).length === 0).map((table) => `${table}.csv`),
  ];
  for (const value of names.filter((name) => !known.includes(name) && !PAPERWORK.test(name))) {
    const at = { file: "The folder", value };
    const meant = absent.find((name) => foldForSearch(value).includes(posix.parse(name).name));
    if (meant) problems.add(at, `is not a file that we read. Save it as "${meant}", or move it out of the folder.`);
    else problems.addUnknownName(at, "file", absent);
  }
}
