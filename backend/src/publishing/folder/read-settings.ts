import moment from "moment-timezone";
import { isNode, parseDocument, visit, type Document } from "yaml";
import { z } from "zod";
import { calendarDay } from "./calendar-cells";
import { cell, text } from "./cells";
import { MAX_PAGE_LENGTH, type ParkFolder } from "./park-folder";
import { createLineFinder } from "./problems";

const FILE = "park.yaml";

// Abbreviations such as EST are in the database too, but ignore daylight saving time.
const timeZone = cell(
  (written) => (/\/|^UTC$/i.test(written) ? moment.tz.zone(written)?.name : undefined),
  "is not a time zone. Use a name such as America/New_York, America/Chicago or America/Los_Angeles.",
);

const webAddress = cell(
  (written) => (/^https?:\/\/\S+$/i.test(written) && URL.canParse(written) ? written : undefined),
  "is not a web address. Write it in full, starting with https://.",
);

const settingsSchema = z.object(
  {
    name: text,
    timeZone,
    address: text.optional(),
    phone: text.optional(),
    attribution: text.optional(),
    notice: z.object({ text, until: calendarDay }, 'needs "text:" and "until:" on indented lines below it.').optional(),
    socialLinks: z
      .array(
        z.object({ network: text, url: webAddress }, 'needs both "network:" and "url:".'),
        'must be a list, with each link as "- network:" and "url:".',
      )
      .default([]),
  },
  'must hold lines such as "name: Our Park".',
);

export async function readSettings(folder: ParkFolder): Promise<z.output<typeof settingsSchema> | undefined> {
  const { problems } = folder;
  const yaml = await folder.readText(FILE, MAX_PAGE_LENGTH);
  if (yaml === undefined) return undefined;

  // With the failsafe schema every value stays as typed, so a phone number keeps its leading zero.
  const document = parseDocument(yaml, {
    schema: "failsafe",
    customTags: ["null"],
    prettyErrors: false,
    logLevel: "error",
  });
  const lineAt = createLineFinder(yaml);
  const slip = findSlip(document);
  if (slip) {
    problems.add({ file: FILE, line: lineAt(slip.offset) }, slip.message);
    return undefined;
  }

  const lineOf = (path: PropertyKey[]): number | undefined => {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return lineAt(node.range[0]);
    return path.length > 1 ? lineOf(path.slice(0, -1)) : undefined;
  };
  const values: unknown = document.toJS({
    reviver: (_key, value) => (typeof value === "string" ? value.trim() : value) || undefined,
  });
  const keys = Object.keys(z.looseObject({}).catch({}).parse(values));
  const known = Object.keys(settingsSchema.shape);
  for (const key of keys.filter((name) => !known.includes(name))) {
    const absent = known.filter((name) => !keys.includes(name));
    problems.addUnknownName({ file: FILE, line: lineOf([key]), value: key }, "setting", absent);
  }

  const { data, error } = settingsSchema.safeParse(values, { reportInput: true });
  for (const { path, input, message } of error?.issues ?? []) {
    const column = path.filter((key) => typeof key === "string").join(".");
    problems.add(
      { file: FILE, line: lineOf(path), column, value: typeof input === "string" ? input : undefined },
      message,
    );
  }
  return data;
}

/** The first place where YAML cannot read the text, or would read it as something that nobody meant. */
function findSlip(document: Document): { offset: number; message: string } | undefined {
  const slips = document.errors.map(({ pos, message }) => ({
    offset: pos[0],
    message: `is not valid YAML (${message}). Indent with spaces, and put quotes around text that has a colon.`,
  }));
  visit(document, {
    Alias(_key, { range }) {
      slips.push({ offset: range?.[0] ?? 0, message: "starts its text with *. Put quotes around the text." });
    },
    Scalar(_key, { range, type, comment }) {
      // "Lot #4" would lose its number, while a remark is written "# like this".
      if (type !== "PLAIN" || !/^\S/.test(comment ?? "")) return;
      slips.push({
        offset: range?.[0] ?? 0,
        message: "would lose everything after its #. Put quotes around the text.",
      });
    },
  });
  return slips[0];
}
