import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** SQLSTATEs for a broken connection, exhausted resources, a shutdown, and a primary that has become a replica. */
const UNAVAILABLE_STATES = /^(08|53|57|25006)/;
const UNREACHABLE_CODES = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these failures no code. */
const DRIVER_MESSAGES = /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a)/;

/** Drizzle wraps the driver's error in one whose message lists the query's values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseDown(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return cause.severity === "FATAL" || UNAVAILABLE_STATES.test(cause.code ?? "");
  if (!(cause instanceof Error)) return false;
  if ("syscall" in cause && cause.syscall === "connect") return true;
  return DRIVER_MESSAGES.test(cause.message) || ("code" in cause && UNREACHABLE_CODES.test(String(cause.code)));
}
