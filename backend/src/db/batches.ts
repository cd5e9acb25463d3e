import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isDatabaseDown } from "./database-errors";

/**
 * Four rows already save most of the cost. In larger batches the requests fall into step, and then the server and the
 * database take turns to wait for each other.
 */
const MOST_ROWS = 4;

interface Batch<Row> {
  rows: Map<string, Row>;
  written: Promise<Set<string>>;
  send(): void;
}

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
  let open: Batch<Row> | undefined;

  async function write(rows: Row[]): Promise<Set<string>> {
    const written = await statement.execute({ batch: JSON.stringify(rows) });
    return new Set(written.map(({ id }) => id));
  }

  function startBatch(): Batch<Row> {
    const rows = new Map<string, Row>();
    let send = () => {};
    const written = new Promise<Set<string>>((resolve) => {
      send = () => {
        clearImmediate(nextTurn);
        open = undefined;
        resolve(write([...rows.values()]));
      };
    });
    const nextTurn = setImmediate(send);
    return { rows, written, send };
  }

  return async (row) => {
    // Two rows with one id are rivals, and the answer could not tell them apart.
    if (open?.rows.has(row.id)) open.send();
    const { rows, written, send } = (open ??= startBatch());
    if (rows.set(row.id, row).size === MOST_ROWS) send();

    const ids = await written.catch((error: unknown) => {
      if (rows.size === 1 || isDatabaseDown(error)) throw error;
      // The database refused the whole batch, perhaps because of another's row.
      return write([row]);
    });
    return ids.has(row.id);
  };
}
