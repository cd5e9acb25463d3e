import { setImmediate as nextTurn } from "node:timers/promises";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isDatabaseDown } from "./database-errors";

interface BatchStatement {
  /** Returns the ids of the rows that it wrote. */
  execute(values: { batch: string }): Promise<{ id: string }[]>;
}

/** The rows of a batch, as a table named `batch` with these columns. */
export function batchTable(columns: Record<string, PgColumn>): SQL {
  const definitions = Object.entries(columns).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${sql.placeholder("batch")}::text::json) as batch(${sql.join(definitions, sql`, `)})`;
}

/**
 * Runs a statement over `batchTable` for one row, and says whether it wrote that row. Rows that arrive in the same
 * turn of the event loop share a round trip and a commit, which cost far more than a row does. None waits for a timer
 * or for an earlier batch, and none is answered before its commit.
 */
export function inBatches<Row extends { id: string }>(statement: BatchStatement): (row: Row) => Promise<boolean> {
  let open: { rows: Map<string, Row>; returned: Promise<Set<string>> } | undefined;

  async function run(rows: Row[]): Promise<Set<string>> {
    const returned = await statement.execute({ batch: JSON.stringify(rows) });
    return new Set(returned.map(({ id }) => id));
  }

  async function runNextTurn(rows: Map<string, Row>): Promise<Set<string>> {
    await nextTurn();
    if (open?.rows === rows) open = undefined;
    return run([...rows.values()]);
  }

  return async (row) => {
    // Two rows with one id are rivals, and the answer could not tell them apart.
    if (!open || open.rows.has(row.id)) {
      const rows = new Map<string, Row>();
      open = { rows, returned: runNextTurn(rows) };
    }
    const { rows, returned } = open;
    rows.set(row.id, row);
    const ids = await returned.catch((error: unknown) => {
      if (rows.size === 1 || isDatabaseDown(error)) throw error;
      // The database refused the whole batch, perhaps because of another's row.
      return run([row]);
    });
    return ids.has(row.id);
  };
}
