/** Reports a problem with the value at a path inside a YAML or JSON document. */
export type ReportAt = (path: PropertyKey[], message: string) => void;
