import type { z } from "zod";
import type { KnownIds } from "./cells";
import { filesOfTable, type TableName } from "./folder-contents";
import type { ParkFolder } from "./park-folder";
import { readCsv } from "./read-csv";
import { findTable, MOST_ROWS_ABOVE_HEADER, type SheetRow } from "./sheet";
import { matchColumns } from "./table-columns";

const MAX_ROWS = 10_000;

export interface Table<Row> extends KnownIds {
  /** The rows that have no problems. */
  rows: Row[];
  /** The number that a spreadsheet shows beside each of them. */
  rowNumbers: number[];
}

export function mapRows<Row, Result>(table: Table<Row>, convert: (row: Row, index: number) => Result): Table<Result> {
  return { ...table, rows: table.rows.map(convert) };
}

/** Reads a table whose columns are the keys of `schema`. An absent file is an empty table. */
export async function readTable<Schema extends z.ZodObject>(
  folder: ParkFolder,
  name: TableName,
  schema: Schema,
  maxRows = MAX_ROWS,
): Promise<Table<z.output<Schema>>> {
  const { problems } = folder;
  const [file, otherFile] = filesOfTable(folder, name);
  if (!file) return { file: `${name}.csv`, rows: [], rowNumbers: [], ids: new Set() };
  const unreadable = { file, rows: [], rowNumbers: [], ids: undefined };
  if (otherFile) {
    problems.add({ file }, `and ${otherFile} are the same table. Move the older one out of the folder.`);
    return unreadable;
  }

  const sheets = await readSheets(folder, file, MOST_ROWS_ABOVE_HEADER + 1 + maxRows);
  const table = sheets && findTable(sheets, { name, file, columnNames: Object.keys(schema.shape) }, problems);
  if (table && table.records.length > maxRows) {
    problems.add({ file }, `has over ${maxRows} rows. Remove those that are no longer needed.`);
    return unreadable;
  }
  const columns = table && (await matchColumns(table.header, schema, file, problems));
  if (!table || !columns) return unreadable;

  const rowsById = new Map<string, number>();
  const readRow = async ({ row, cells }: SheetRow) => {
    const values: Partial<Record<string, string>> = {};
    columns.forEach((column, index) => {
      if (column && cells[index]) values[column] = cells[index];
    });
    // Skips a row that holds only a note, in a column that we do not read.
    if (Object.keys(values).length === 0) return [];

    const firstRow = values.id && rowsById.get(values.id);
    if (firstRow) {
      const at = { file, row, column: "id", value: values.id };
      problems.add(at, `is also the id on row ${firstRow}. Give each row its own id.`);
    } else if (values.id) rowsById.set(values.id, row);

    const stray = cells.slice(columns.length).find(Boolean);
    if (stray) {
      problems.add({ file, row, value: stray }, "is under no column name. Put quotes around text that has a comma.");
      return [];
    }

    const result = await schema.safeParseAsync(values, { reportInput: true });
    for (const { path, input, message } of result.error?.issues ?? []) {
      const column = String(path[0]);
      problems.add({ file, row, column, value: typeof input === "string" ? input : values[column] }, message);
    }
    return result.success ? [{ row, data: result.data }] : [];
  };

  const sound = (await Promise.all(table.records.map(readRow))).flat();
  return {
    file,
    rows: sound.map(({ data }) => data),
    rowNumbers: sound.map(({ row }) => row),
    ids: new Set(rowsById.keys()),
  };
}

async function readSheets(folder: ParkFolder, file: string, mostRows: number) {
  if (!/\.xlsx$/i.test(file)) return readCsv(folder, file, mostRows);
  // Its library takes longer to load than a folder of text files takes to read.
  const { readXlsx } = await import("./read-xlsx");
  return readXlsx(folder, file);
}
