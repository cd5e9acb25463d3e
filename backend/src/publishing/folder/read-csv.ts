import { foldForSearch } from "@park/domain/text/search-text";
import Papa from "papaparse";
import type { Problems } from "./problems";

/** Room for a title and a few remarks above the column names. */
const MOST_LINES_ABOVE_HEADER = 20;

export interface CsvRecord {
  /** The line on which it starts. */
  line: number;
  cells: string[];
}

interface CsvRules {
  file: string;
  columnNames: string[];
  maxRows: number;
}

/** "Common Name" is commonName, and image, images and imageUrls are one column. */
const stemOf = (heading: string) => foldForSearch(heading).replace(/(url)?s?$/, "");

export function columnNamed(heading: string, columnNames: string[]): string | undefined {
  return columnNames.find((name) => stemOf(name) === stemOf(heading));
}

/** The row of column names and the records below it that hold anything, or undefined once the reason is reported. */
export function readCsv(text: string, { file, columnNames, maxRows }: CsvRules, problems: Problems) {
  // The delimiter is judged by the column names alone, since prose is full of commas and semicolons.
  const topLines = text.split("\n", MOST_LINES_ABOVE_HEADER + 1);
  const parsedAlone = topLines.map((line) => Papa.parse<string[]>(line, { delimitersToGuess: [",", ";", "\t", "|"] }));
  const namesOn = parsedAlone.map(({ data }) => data.flat().filter((cell) => columnNamed(cell, columnNames)).length);
  const linesAbove = namesOn.indexOf(Math.max(1, ...namesOn));
  const delimiter = parsedAlone[linesAbove]?.meta.delimiter;

  const table = delimiter ? text.split("\n").slice(linesAbove).join("\n") : "";
  const { data, errors } = Papa.parse<string[]>(table, { delimiter, newline: "\n" });
  let nextLine = linesAbove + 1;
  const all = data.map((cells): CsvRecord => {
    const line = nextLine;
    nextLine += cells.join("").split("\n").length;
    return { line, cells: cells.map((value) => value.trim()) };
  });
  const [header, ...records] = all.filter(({ cells }) => cells.some(Boolean));

  if (!header) {
    problems.add({ file }, `has no row of column names. Start it with: ${columnNames.join(",")}`);
  } else if (errors[0]) {
    const line = all[errors[0].row ?? 0]?.line;
    problems.add({ file, line }, 'has a quotation mark out of place. Close it, and write "" for one inside quotes.');
  } else if (records.length > maxRows) {
    problems.add({ file }, `has over ${maxRows} rows. Remove those that are no longer needed.`);
  } else return { header, records };
  return undefined;
}
