import didYouMean from "didyoumean2";

const LONGEST_VALUE_SHOWN = 60;

export interface Location {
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
  private readonly errors: { at: Location; message: string }[] = [];

  get count(): number {
    return this.errors.length;
  }

  add(at: Location, message: string): void {
    this.errors.push({ at, message });
  }

  /** Worth a look, but no reason to hold back a publish. */
  warn(at: Location, message: string): void {
    this.warnings.push(`Note: ${describe(at, message)}`);
  }

  /** A name close to an absent one is a slip that would lose content. Any other is the team's own business. */
  addUnknownName(at: Location & { value: string }, kind: string, absentNames: readonly string[]): void {
    const meant = didYouMean(at.value, absentNames, { threshold: 0.65 });
    if (meant) this.add(at, `is not a ${kind} that we read. Rename it to "${meant}".`);
    else this.warn(at, `is not a ${kind} that we read, so it is ignored.`);
  }

  /** One line each, in the order of files and lines. */
  list(): string[] {
    return this.errors
      .toSorted((a, b) => a.at.file.localeCompare(b.at.file) || (a.at.line ?? 0) - (b.at.line ?? 0))
      .map(({ at, message }) => describe(at, message));
  }
}

function describe({ file, line, column, value }: Location, message: string): string {
  const place = [file, line && `line ${line}`, column].filter(Boolean).join(", ");
  const shown = value && value.length > LONGEST_VALUE_SHOWN ? `${value.slice(0, LONGEST_VALUE_SHOWN)}…` : value;
  return shown ? `${place}: ${JSON.stringify(shown)} ${message}` : `${place} ${message}`;
}

/** The fix for a name that is not among the known ones. */
export function suggest(name: string, known: Iterable<string>, otherwise: string): string {
  const meant = didYouMean(name, [...known], { threshold: 0.6 });
  return meant ? `Did you mean "${meant}"?` : otherwise;
}

export const lineAt = (text: string, offset: number) => text.slice(0, offset).split("\n").length;
