import didYouMean from "didyoumean2";
import { LineCounter } from "yaml";

const LONGEST_VALUE_SHOWN = 60;
/** Past this, the same slip is on every row of a file. */
const MOST_SHOWN_PER_FILE = 100;

interface Location {
  file: string;
  line?: number;
  /** A CSV column, or a key in YAML or JSON. */
  column?: string;
  value?: string;
}

/** Reports a problem with the value at a path inside a YAML or JSON document. */
export type ReportAt = (path: PropertyKey[], message: string) => void;

/** Everything wrong with a park folder. A message continues the sentence that its value starts, and gives the fix. */
export class Problems {
  readonly warnings: string[] = [];
  count = 0;
  private readonly byFile = new Map<string, { line: number; text: string }[]>();

  add(at: Location, message: string): void {
    const found = this.byFile.get(at.file) ?? [];
    found.push({ line: at.line ?? 0, text: describe(at, message) });
    this.byFile.set(at.file, found);
    this.count += 1;
  }

  /** Worth a look, but no reason to hold back a publish. */
  warn(at: Location, message: string): void {
    this.warnings.push(`Note: ${describe(at, message)}`);
  }

  /** A name close to an absent one is a slip that would lose content. Any other is the team's own business. */
  addUnknownName(
    at: Location & { value: string },
    kind: "file" | "column" | "setting",
    absentNames: readonly string[],
  ): void {
    const meant = didYouMean(at.value, absentNames, { threshold: 0.65 });
    if (meant)
      this.add(at, `is not a ${kind} that we read. ${kind === "file" ? "Save it as" : "Rename it to"} "${meant}".`);
    else this.warn(at, `is not a ${kind} that we read, so it is ignored.`);
  }

  /** One line each, in the order of files and lines. */
  list(): string[] {
    return [...this.byFile]
      .sort(([a], [b]) => a.localeCompare(b))
      .flatMap(([file, found]) => {
        const lines = found.toSorted((a, b) => a.line - b.line).map(({ text }) => text);
        const unshown = lines.splice(MOST_SHOWN_PER_FILE).length;
        return unshown > 0 ? [...lines, `${file} has ${unshown} more.`] : lines;
      });
  }
}

function describe({ file, line, column, value }: Location, message: string): string {
  const place = [file, line && `line ${line}`, column].filter(Boolean).join(", ");
  const shown = value && value.length > LONGEST_VALUE_SHOWN ? `${value.slice(0, LONGEST_VALUE_SHOWN)}…` : value;
  return shown ? `${place}: ${JSON.stringify(shown)} ${message}` : `${place} ${message}`;
}

/** Words the fix for a name that is not among the known ones. Searching is slow, so only the first few get one. */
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
  for (const { index } of text.matchAll(/(?<=^|\n)/g)) lines.addNewLine(index);
  return (offset) => lines.linePos(offset).line;
}
