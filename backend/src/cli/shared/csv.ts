import { once } from "node:events";
import { stringify } from "csv-stringify/sync";
import { OperatorError } from "../../operator-error";

type Cell = string | number | null;

/** Each column's heading, and how to read it from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

const INCOMPLETE = "INCOMPLETE EXPORT: rows are missing. Do not use this file.";

class OutputFailed extends OperatorError {}

/** Prints rows as they arrive. If they break off, the last line says so, since a file outlives the error message. */
export async function printCsv<Row>(columns: CsvColumns<Row>, pages: AsyncIterable<Row[]>): Promise<void> {
  // The heading waits for the first rows, so that a refusal prints nothing. Without its byte order mark, Excel would
  // not read the file as UTF-8.
  let heading = stringify([Object.keys(columns)], { bom: true });
  try {
    for await (const page of pages) {
      await print(heading + asCsv(page.map((row) => Object.values(columns).map((cellOf) => cellOf(row)))));
      heading = "";
    }
  } catch (error) {
    if (!heading && !(error instanceof OutputFailed)) await print(asCsv([[INCOMPLETE]]));
    throw error;
  }
  if (heading) await print(heading);
}

/** A cell that a spreadsheet would run as a formula gets an apostrophe in front, so that people's text stays text. */
const asCsv = (rows: Cell[][]) => stringify(rows, { escape_formulas: true });

async function print(text: string): Promise<void> {
  if (process.stdout.write(text)) return;
  await once(process.stdout, "drain").catch(({ code }: NodeJS.ErrnoException) => {
    throw new OutputFailed(`Cannot write the whole export (${code}). Do not use what was written.`);
  });
}
