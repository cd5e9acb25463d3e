import Papa from "papaparse";
import type { ParkFolder } from "./park-folder";
import { createLineFinder } from "./problems";
import type { Sheet, SheetRow } from "./sheet";

/** A text table as one sheet, cut short after `mostRows`. Undefined once the reason has been reported. */
export async function readCsv(folder: ParkFolder, file: string, mostRows: number): Promise<Sheet[] | undefined> {
  const text = await folder.readText(file);
  if (text === undefined) return undefined;

  const lineAt = createLineFinder(text);
  const rows: SheetRow[] = [];
  let breaksInCells = 0;
  let quotesAreSound = true;
  Papa.parse<string[]>(text, {
    delimitersToGuess: [",", ";", "\t"],
    newline: "\n",
    comments: "sep=",
    skipEmptyLines: "greedy",
    step({ data: cells, errors, meta }, parser) {
      // A cell may span several lines of the file, but a spreadsheet shows it on one row.
      breaksInCells += cells.join("").split("\n").length - 1;
      const row = lineAt(meta.cursor - 1) - breaksInCells;
      rows.push({ row, cells: cells.map((cell) => cell.trim()) });
      const slip = errors.find(({ type }) => type === "Quotes");
      if (slip) {
        quotesAreSound = false;
        const message = 'has a quotation mark out of place. Close it, and write "" for one inside quotes.';
        folder.problems.add({ file, line: lineAt(slip.index ?? 0) }, message);
      }
      if (slip || rows.length > mostRows) parser.abort();
    },
  });
  return quotesAreSound ? [{ name: "", rows }] : undefined;
}
