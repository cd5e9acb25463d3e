// A long list travels as `{"name":[…]}` with each row on a line of its own. That is plain JSON to any client, and our
// commands can read it a line at a time. One that is cut short lacks its last line, so it is not valid JSON.
import { Readable } from "node:stream";
import type { FastifyReply } from "fastify";
import type { z } from "zod";

/** The schema of an answer that is one list, under that name. */
export type ListSchema<Name extends string, Row> = z.ZodObject<Record<Name, z.ZodArray<z.ZodType<Row>>>>;

const firstLine = (name: string) => `{${JSON.stringify(name)}:[`;
const LAST_LINE = "]}";

/** Streams pages of rows. A failure before the first page gets the usual error, and a later one cuts the answer off. */
export function sendList<Name extends string, Row>(
  reply: FastifyReply,
  schema: ListSchema<Name, Row>,
  name: NoInfer<Name>,
  pages: AsyncIterable<NoInfer<Row>[]>,
): void {
  async function* write() {
    let started = false;
    try {
      for await (const page of pages) {
        // Fastify applies no schema to a stream, and this keeps out any column that the schema does not name.
        const lines = schema.shape[name].parse(page).map((row) => JSON.stringify(row));
        yield `${started ? "," : firstLine(name)}\n${lines.join(",\n")}`;
        started = true;
      }
    } catch (err) {
      if (started) reply.log.error({ err, route: reply.routeOptions.url }, "a list broke off");
      throw err;
    }
    yield `${started ? "" : firstLine(name)}\n${LAST_LINE}\n`;
  }
  void reply.type("application/json; charset=utf-8").send(Readable.from(write(), { objectMode: false }));
}

/** Reads what `sendList` wrote, as pages of whatever rows have arrived. Throws if the list is not whole. */
export async function* readList<Name extends string, Row>(
  text: AsyncIterable<string>,
  schema: ListSchema<Name, Row>,
  name: NoInfer<Name>,
): AsyncGenerator<Row[]> {
  let unfinished = "";
  let whole = false;
  for await (const chunk of text) {
    // Not readline, which would also split a name at a Unicode line separator.
    const lines = (unfinished + chunk).split("\n");
    unfinished = lines.pop() ?? "";
    whole ||= lines.includes(LAST_LINE);
    const rows = lines.filter((line) => line !== firstLine(name) && line !== LAST_LINE);
    if (rows.length > 0) yield schema.shape[name].parse(rows.map((line) => JSON.parse(line.replace(/,$/, ""))));
  }
  if (!whole) throw new Error("The list has no end.");
}
