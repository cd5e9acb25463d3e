import { DrizzleQueryError } from "drizzle-orm";
import { OperatorError } from "../operator-error";

/** SQLSTATEs for a broken connection, exhausted resources, a timeout or shutdown, and a primary that has become a replica. */
const UNAVAILABLE_STATES = /^(08|53|57|25006)/;
const UNREACHABLE_CODES = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these failures no code. */
const DRIVER_MESSAGES = /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a)/;

const DISK_FULL_STATE = "53100";

/** The database cannot be used for now, for the reason in the message. */
export class DatabaseUnavailable extends OperatorError {}

export class DiskFull extends DatabaseUnavailable {}

/** An error that PostgreSQL itself raised. Each of the two drivers has its own class for these. */
export const isSqlError = (error: unknown): error is Error & { severity: string; code: string } =>
  error instanceof Error && "severity" in error && "code" in error;

/** Drizzle wraps the driver's error in one whose message lists the query's values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDiskFull(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DiskFull || (isSqlError(cause) && cause.code === DISK_FULL_STATE);
}

/** For a command's `catch`: an outage becomes a sentence for the operator, and any other error is thrown as it is. */
export function explainOutage(error: unknown): never {
  const cause = unwrapQueryError(error);
  if (cause instanceof OperatorError) throw cause;
  if (isDiskFull(cause)) throw new DiskFull("The database's disk is full. Free some space and start again.");
  if (isDatabaseDown(cause)) throw new DatabaseUnavailable(`Cannot use the database: ${reasonOf(cause)}`);
  throw error;
}

export function reasonOf(error: unknown): string | undefined {
  const { message, code } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return message || code;
}

export function isDatabaseDown(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseUnavailable) return true;
  if (isSqlError(cause)) return cause.severity !== "ERROR" || UNAVAILABLE_STATES.test(cause.code);
  if (!(cause instanceof Error)) return false;
  if ("syscall" in cause && cause.syscall === "connect") return true;
  return DRIVER_MESSAGES.test(cause.message) || ("code" in cause && UNREACHABLE_CODES.test(String(cause.code)));
}
