import { z } from "zod";

type Row<Column extends string> = Partial<Record<Column, string>>;

/** Reports a problem with one cell of the row that a rule is looking at. */
type Complain = (column: string, message: string) => void;

/** A rule about several cells of a row. It runs whenever those are readable, so one problem never hides another. */
export function rowRule<Cells>(columns: (keyof Cells & string)[], check: (row: Cells, complain: Complain) => void) {
  return z.superRefine<Cells>(
    (row, context) => check(row, (column, message) => context.addIssue({ code: "custom", path: [column], message })),
    { when: ({ issues }) => !issues.some(({ path }) => columns.some((column) => column === path?.[0])) },
  );
}

export const notAfter = (column: string, value: string) => `is not after ${column}, ${value}. Correct one of them.`;
export const before = (column: string, value: string) => `is before ${column}, ${value}. Correct one of them.`;
export const emptyUnlike = (column: string) => `is empty, but ${column} is not. Fill in both or neither.`;

export function timesInOrder<Column extends string>(start: Column, end: Column) {
  return rowRule<Row<Column>>([start, end], ({ [start]: first, [end]: last }, complain) => {
    if (first && last && last <= first) complain(end, notAfter(start, first));
  });
}

export function datesInOrder<Column extends string>(start: Column, end: Column) {
  return rowRule<Row<Column>>([start, end], ({ [start]: first, [end]: last }, complain) => {
    if (first && last && last < first) complain(end, before(start, first));
  });
}

export function bothOrNeither<Column extends string>(one: Column, other: Column) {
  return rowRule<Row<Column>>([one, other], (row, complain) => {
    const [filled, blank] = row[one] ? [one, other] : [other, one];
    if (row[filled] && !row[blank]) complain(blank, emptyUnlike(filled));
  });
}
