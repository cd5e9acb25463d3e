import type { z } from "zod";
import type { KnownIds } from "./cells";
import type { ParkFolder } from "./park-folder";
import type { Problems } from "./problems";
import { columnNamed, readCsv, type CsvRecord } from "./read-csv";

const MAX_ROWS = 10_000;
/** Complete files often lack these, so their absence casts no doubt on a column of the team's own. */
const SELDOM_USED_COLUMNS = ["description", "durationMin", "yearly"];

export interface Table<Row> extends KnownIds {
  /** The rows that have no problems. */
  rows: Row[];
}

export function mapRows<Row, Result>(table: Table<Row>, convert: (row: Row, index: number) => Result): Table<Result> {
  return { ...table, rows: table.rows.map(convert) };
}

/** Reads a CSV file whose columns are the keys of `schema`. An absent file is an empty table. */
export async function readTable<Schema extends z.ZodObject>(
  folder: ParkFolder,
  file: string,
  schema: Schema,
  maxRows = MAX_ROWS,
): Promise<Table<z.output<Schema>>> {
  const { problems } = folder;
  if (!folder.names.includes(file)) return { file, rows: [], ids: new Set() };

  const text = await folder.readText(file);
  const csv = text !== undefined && readCsv(text, { file, columnNames: Object.keys(schema.shape), maxRows }, problems);
  const columns = csv && (await matchColumns(csv.header, schema, file, problems));
  if (!csv || !columns) return { file, rows: [], ids: undefined };

  const headings = csv.header.cells;
  const linesById = new Map<string, number>();

  function checkId(id: string, line: number): void {
    const first = linesById.get(id);
    if (first === undefined) linesById.set(id, line);
    else
      problems.add(
        { file, line, column: "id", value: id },
        `is also the id on line ${first}. Give each row its own id.`,
      );
  }

  const readRow = async ({ line, cells }: CsvRecord): Promise<z.output<Schema> | undefined> => {
    const values: Partial<Record<string, string>> = {};
    columns.forEach((name, index) => {
      if (name && cells[index]) values[name] = cells[index];
    });
    if (values.id) checkId(values.id, line);

    const stray = cells.find((value, index) => value && !headings[index]);
    if (stray) {
      problems.add({ file, line, value: stray }, "is under no column name. Put quotes around text that has a comma.");
      return undefined;
    }

    const { data, error } = await schema.safeParseAsync(values, { reportInput: true });
    for (const { path, input, message } of error?.issues ?? []) {
      const column = String(path[0]);
      problems.add({ file, line, column, value: typeof input === "string" ? input : values[column] }, message);
    }
    return data;
  };

  const rows = await Promise.all(csv.records.map(readRow));
  return { file, rows: rows.filter((row) => row !== undefined), ids: new Set(linesById.keys()) };
}

/** The schema's name for each column of the file, or undefined if the columns have a problem. */
async function matchColumns({ line, cells }: CsvRecord, schema: z.ZodObject, file: string, problems: Problems) {
  const known = Object.keys(schema.shape);
  const columns = cells.map((heading) => columnNamed(heading, known));
  const absent = known.filter((name) => !columns.includes(name));
  const countBefore = problems.count;

  // "validUntil" in a file with no validTo must not be passed over like a column of notes.
  const couldBeMisnamed = absent.some((name) => !SELDOM_USED_COLUMNS.includes(name));
  const fix = `Rename it to one of: ${absent.join(", ")}. If it is for your own notes, start its name with #.`;
  cells.forEach((value, index) => {
    const name = columns[index];
    const at = { file, line, value };
    if (name && columns.indexOf(name) < index) problems.add(at, "names two columns. Remove one.");
    if (name || !value || value.startsWith("#")) return;
    if (couldBeMisnamed) problems.add(at, `is not a column that we read. ${fix}`);
    else problems.addUnknownName(at, "column", absent);
  });
  if (problems.count > countBefore) return undefined;

  for (const name of absent) {
    const { success: optional } = await schema.shape[name].safeParseAsync(undefined);
    if (!optional) problems.add({ file, line }, `has no "${name}" column. Add it.`);
  }
  return problems.count > countBefore ? undefined : columns;
}
