import type { z } from "zod";

type Row<Column extends string> = Partial<Record<Column, string>>;
type Rule<Column extends string> = (row: Row<Column>, context: z.RefinementCtx) => void;

export function addProblem(context: z.RefinementCtx, column: string, message: string): void {
  context.addIssue({ code: "custom", path: [column], message });
}

export function timesInOrder<Column extends string>(start: Column, end: Column): Rule<Column> {
  return ({ [start]: first, [end]: last }, context) => {
    if (first && last && last <= first)
      addProblem(context, end, `is not after ${start}, ${first}. Correct one of them.`);
  };
}

export function datesInOrder<Column extends string>(start: Column, end: Column): Rule<Column> {
  return ({ [start]: first, [end]: last }, context) => {
    if (first && last && last < first) addProblem(context, end, `is before ${start}, ${first}. Correct one of them.`);
  };
}

export function bothOrNeither<Column extends string>(one: Column, other: Column): Rule<Column> {
  return (row, context) => {
    const [filled, blank] = row[one] ? [one, other] : [other, one];
    if (row[filled] && !row[blank])
      addProblem(context, blank, `is empty, but ${filled} is not. Fill in both or neither.`);
  };
}
