import { foldForSearch } from "@park/domain/text/search-text";
import Papa from "papaparse";
import type { z } from "zod";
import type { KnownIds } from "./cells";
import type { ParkFolder } from "./park-folder";
import type { Problems } from "./problems";

const MAX_ROWS = 10_000;
/** Complete files often lack these, so their absence casts no doubt on a column of the team's own. */
const SELDOM_USED_COLUMNS = ["description", "durationMin", "yearly"];

export interface Table<Row> extends KnownIds {
  /** The rows that have no problems. */
  rows: Row[];
}

interface CsvRecord {
  line: number;
  cells: string[];
}

/** Reads a CSV file whose columns are the keys of `schema`. An absent file is an empty table. */
export async function readTable<Schema extends z.ZodObject>(
  folder: ParkFolder,
  file: string,
  schema: Schema,
  maxRows = MAX_ROWS,
): Promise<Table<z.output<Schema>>> {
  const { problems } = folder;
  const unreadable = { file, rows: [], ids: undefined };
  if (!folder.names.includes(file)) return { file, rows: [], ids: new Set() };

  const text = await folder.readText(file);
  const [header, ...records] = (text === undefined ? undefined : splitRecords(text, file, maxRows, problems)) ?? [];
  const columns = header && (await matchColumns(header, schema, file, problems));
  if (!columns) return unreadable;

  const firstLines = new Map<string, number>();
  const rows = await Promise.all(
    records.map(async ({ line, cells }) => {
      const values = Object.fromEntries(
        columns.flatMap((name, index) => (name && cells[index] ? [[name, cells[index]]] : [])),
      );
      const stray = cells.find((value, index) => value && !header.cells[index]);
      if (stray) {
        problems.add({ file, line, value: stray }, "is under no column name. Put quotes around text that has a comma.");
      }
      if (values.id && firstLines.has(values.id)) {
        const message = `is also the id on line ${firstLines.get(values.id)}. Give each row its own id.`;
        problems.add({ file, line, column: "id", value: values.id }, message);
      } else if (values.id) firstLines.set(values.id, line);

      const { data, error } = await schema.safeParseAsync(values, { reportInput: true });
      for (const { path, input, message } of stray ? [] : (error?.issues ?? [])) {
        const column = String(path[0]);
        problems.add({ file, line, column, value: typeof input === "string" ? input : values[column] }, message);
      }
      return data ? [data] : [];
    }),
  );
  return { file, rows: rows.flatMap((row) => row), ids: new Set(firstLines.keys()) };
}

/** The records that hold anything, each with the line on which it starts. */
function splitRecords(text: string, file: string, maxRows: number, problems: Problems): CsvRecord[] | undefined {
  // Prose is full of commas and semicolons, so only the first line has a say.
  const firstLine = /\S.*/.exec(text)?.[0] ?? "";
  const { delimiter } = Papa.parse(firstLine, { delimitersToGuess: [",", ";", "\t", "|"] }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });

  let nextLine = 1;
  const records = data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join("").split("\n").length;
    return { line, cells: cells.map((value) => value.trim()) };
  });
  // "sep=;" is a hint that some programs leave for Excel.
  const filled = records.filter(({ cells }) => cells.some(Boolean) && cells[0] !== "sep=");

  if (errors[0]) {
    const { line } = records[errors[0].row ?? 0] ?? {};
    problems.add({ file, line }, 'has a quotation mark out of place. Close it, and write "" for one inside quotes.');
  } else if (filled.length === 0) {
    problems.add({ file }, "is empty. Add the row of column names, or delete the file.");
  } else if (filled.length > maxRows + 1) {
    problems.add({ file }, `has over ${maxRows} rows. Remove those that are no longer needed.`);
  } else return filled;
  return undefined;
}

/** "Common Name" is commonName, and image, images and imageUrls are one column. */
const stemOf = (heading: string) => foldForSearch(heading).replace(/(url)?s?$/, "");

/** The schema's name for each column of the file. */
async function matchColumns({ line, cells }: CsvRecord, schema: z.ZodObject, file: string, problems: Problems) {
  const known = Object.keys(schema.shape);
  const columns = cells.map((heading) => known.find((name) => stemOf(name) === stemOf(heading)));
  const absent = known.filter((name) => !columns.includes(name));
  const countBefore = problems.count;

  if (absent.length === known.length) {
    problems.add(
      { file, line, value: cells.find(Boolean) },
      `is where the column names belong. Start with: ${known.join(",")}`,
    );
    return undefined;
  }
  // "validUntil" in a file with no validTo must not be passed over like a column of notes.
  const lacking = absent.filter((name) => !SELDOM_USED_COLUMNS.includes(name));
  cells.forEach((value, index) => {
    const name = columns[index];
    const at = { file, line, value };
    if (name) {
      if (columns.indexOf(name) < index) problems.add(at, "names two columns. Remove one.");
    } else if (value && !value.startsWith("#")) {
      const fix = `Rename it to one of: ${absent.join(", ")}. If it is for your own notes, start its name with #.`;
      if (lacking.length > 0) problems.add(at, `is not a column that we read. ${fix}`);
      else problems.addUnknownName(at, "column", absent);
    }
  });
  for (const name of problems.count > countBefore ? [] : absent) {
    const { success: optional } = await schema.shape[name].safeParseAsync(undefined);
    if (!optional) problems.add({ file, line }, `has no "${name}" column. Add it.`);
  }
  return problems.count > countBefore ? undefined : columns;
}
