import didYouMean from "didyoumean2";
import { LineCounter } from "yaml";
import { OperatorError } from "../../operator-error";

const LONGEST_VALUE_SHOWN = 60;
/** More problems than this in one file are usually one mistake, repeated on every row. */
const MOST_SHOWN_PER_FILE = 100;

interface Location {
  file: string;
  /** In a text file. */
  line?: number;
  /** In a table. */
  row?: number;
  /** A table's column, or a key in YAML or JSON. */
  column?: string;
  value?: string;
}

interface Finding extends Location {
  message: string;
}

/** Everything wrong with a park folder. A message is printed after the bad value, and says how to fix it. */
export class Problems {
  private readonly errors: Finding[] = [];
  private readonly warnings: Finding[] = [];

  get count(): number {
    return this.errors.length;
  }

  add(at: Location, message: string): void {
    this.errors.push({ ...at, message });
  }

  /** Worth a look, but no reason to hold back a publish. */
  warn(at: Location, message: string): void {
    this.warnings.push({ ...at, message });
  }

  /** An unknown name that resembles a missing one is a typo that would lose content. Any other only gets a warning. */
  addUnknownName(at: Location & { value: string }, kind: "file" | "column" | "setting", absentNames: string[]): void {
    const unknown = `is not a ${kind} that we read`;
    const meant = didYouMean(at.value, absentNames, { threshold: 0.65 });
    const others = kind === "column" && absentNames.length > 0 ? ` We also read: ${absentNames.join(", ")}.` : "";
    if (meant) this.add(at, `${unknown}. Rename it to "${meant}".`);
    else this.warn(at, `${unknown}, so it is ignored.${others}`);
  }

  /** The warnings that have not been taken yet, one line each. */
  takeWarnings(): string[] {
    return list(this.warnings.splice(0)).map((line) => `Warning: ${line}`);
  }

  toError(): OperatorError {
    const verdict = `${this.count} ${this.count === 1 ? "problem" : "problems"} found. Nothing was published.`;
    return new OperatorError([...this.takeWarnings(), ...list(this.errors), "", verdict].join("\n"));
  }
}

/** One line each, in the order of files and rows. */
function list(findings: Finding[]): string[] {
  const positionOf = ({ line, row }: Finding) => line ?? row ?? 0;
  return [...new Set(findings.map(({ file }) => file))]
    .sort((a, b) => a.localeCompare(b))
    .flatMap((file) => {
      const found = findings.filter((finding) => finding.file === file).sort((a, b) => positionOf(a) - positionOf(b));
      const unshown = found.splice(MOST_SHOWN_PER_FILE).length;
      return [...found.map(describe), ...(unshown > 0 ? [`${file} has ${unshown} more.`] : [])];
    });
}

function describe({ file, line, row, column, value, message }: Finding): string {
  const place = [file, line && `line ${line}`, row && `row ${row}`, column].filter(Boolean).join(", ");
  const shown = value && value.length > LONGEST_VALUE_SHOWN ? `${value.slice(0, LONGEST_VALUE_SHOWN)}…` : value;
  return shown ? `${place}: ${JSON.stringify(shown)} ${message}` : `${place} ${message}`;
}

/** Suggests the known name closest to an unknown one. Searching is slow, so only the first few get one. */
export function createSuggester(known: Iterable<string>, otherwise: string): (name: string) => string {
  const names = [...known];
  let searchesLeft = MOST_SHOWN_PER_FILE;
  return (name) => {
    const meant = searchesLeft-- > 0 && didYouMean(name, names, { threshold: 0.6 });
    return meant ? `Did you mean "${meant}"?` : otherwise;
  };
}

/** Finds the line of an offset in a text. */
export function createLineFinder(text: string): (offset: number) => number {
  const lines = new LineCounter();
  lines.addNewLine(0);
  for (const { index } of text.matchAll(/\n/g)) lines.addNewLine(index + 1);
  return (offset) => lines.linePos(offset).line;
}
