import { stringify } from "csv-stringify/sync";

/** A cell that a spreadsheet would run as a formula gets an apostrophe in front, so that people's text stays text. */
export function toCsv(rows: (string | number | null | undefined)[][]): string {
  return stringify(rows, { escape_formulas: true });
}
