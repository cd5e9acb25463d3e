import { foldForSearch } from "@park/domain/text/search-text";
import type { Problems } from "./problems";

/** A table may have a title and a few remarks above its column names. */
export const MOST_ROWS_ABOVE_HEADER = 20;
const MAX_COLUMNS = 200;
const LONGEST_HEADING = 100;

export interface SheetRow {
  /** Its number, as a spreadsheet shows it. */
  row: number;
  cells: string[];
}

/** The rows that hold anything, from a text file or from one sheet of a workbook. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

interface WantedTable {
  name: string;
  file: string;
  columnNames: string[];
}

/** "Common Name" is commonName, "Canceled" is cancelled, and image, images and imageUrls are one column. */
const stemOf = (heading: string) =>
  foldForSearch(heading)
    .replace(/(url)?s?$/, "")
    .replace("cancelled", "canceled");

export function columnNamed(heading: string, columnNames: string[]): string | undefined {
  const stem = stemOf(heading.slice(0, LONGEST_HEADING));
  return stem ? columnNames.find((name) => stemOf(name) === stem) : undefined;
}

/** The row of column names and the rows below it, or undefined once the reason has been reported. */
export function findTable(sheets: Sheet[], { name, file, columnNames }: WantedTable, problems: Problems) {
  const overfull = sheets.flatMap(({ rows }) => rows).find(({ cells }) => cells.filter(Boolean).length > MAX_COLUMNS);
  if (overfull) {
    problems.add({ file, row: overfull.row }, `has over ${MAX_COLUMNS} columns. Remove those that are not needed.`);
    return undefined;
  }

  const tables = sheets.flatMap((sheet) => {
    const namesOnRow = sheet.rows
      .slice(0, MOST_ROWS_ABOVE_HEADER + 1)
      .map(({ cells }) => cells.filter((cell) => columnNamed(cell, columnNames)).length);
    // The header needs two known column names, since one alone could be a title or belong to another table.
    const start = namesOnRow.indexOf(Math.max(2, ...namesOnRow));
    const [header, ...records] = start < 0 ? [] : sheet.rows.slice(start);
    return header ? { sheetName: sheet.name, header, records } : [];
  });

  const table = tables.length === 1 ? tables[0] : tables.find(({ sheetName }) => stemOf(sheetName) === stemOf(name));
  if (tables.length === 0) {
    problems.add({ file }, `has no row of column names. Start it with: ${columnNames.join(",")}`);
  } else if (!table) {
    const names = tables.map(({ sheetName }) => JSON.stringify(sheetName)).join(" and ");
    problems.add({ file }, `has the table on the sheets ${names}. Name the one to publish "${name}".`);
  }
  return table;
}
