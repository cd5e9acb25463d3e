import { setTimeout } from "node:timers/promises";

const PAGE_ROWS = 100;
/** Resting twice as long as a page took leaves most of the server and the database to the gate and to buyers. */
const REST_FACTOR = 2;

/**
 * Reads a list of any length, one short query at a time, so a slow reader holds neither memory nor a connection.
 * `readPage` returns the rows that follow `last` in an order that never changes.
 */
export async function* readInPages<Row>(
  readPage: (last: Row | undefined, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let last: Row | undefined;
  for (;;) {
    const start = performance.now();
    const rows = await readPage(last, PAGE_ROWS);
    const tookMs = performance.now() - start;
    if (rows.length > 0) yield rows;
    if (rows.length < PAGE_ROWS) return;
    last = rows.at(-1);
    await setTimeout(tookMs * REST_FACTOR);
  }
}
