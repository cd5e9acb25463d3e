import type { z } from "zod";
import type { Problems } from "./problems";
import { columnNamed, type SheetRow } from "./sheet";

/** The schema's name for each column of the file, or undefined if the columns have a problem. */
export async function matchColumns({ row, cells }: SheetRow, schema: z.ZodObject, file: string, problems: Problems) {
  const known = Object.keys(schema.shape);
  const columns = cells.map((heading) => (heading.startsWith("#") ? undefined : columnNamed(heading, known)));
  const absent = known.filter((name) => !columns.includes(name));
  const countBefore = problems.count;

  cells.forEach((value, index) => {
    const name = columns[index];
    const at = { file, row, value };
    if (name && columns.indexOf(name) < index) problems.add(at, "names two columns. Remove one.");
    if (!name && value && !value.startsWith("#")) problems.addUnknownName(at, "column", absent);
  });
  if (problems.count > countBefore) return undefined;

  for (const name of absent) {
    const { success: optional } = await schema.shape[name].safeParseAsync(undefined);
    if (!optional) problems.add({ file, row }, `has no "${name}" column. Add it.`);
  }
  return problems.count > countBefore ? undefined : columns;
}
