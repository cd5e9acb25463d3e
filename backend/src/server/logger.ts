import { type DestinationStream, type Logger, pino } from "pino";
import { unwrapQueryError } from "../db/database-errors";
import { OperatorError } from "../operator-error";

/** JSON lines that never hold a visitor's data: no URLs, no bodies, and no error text that could quote a value. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError, req: ({ method }) => ({ method }) } }, destination);
}

function describeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  if (cause instanceof OperatorError) return { message: cause.message };
  const code = "code" in cause ? cause.code : undefined;
  return {
    type: cause.constructor.name,
    code,
    // The database and the card processor quote values in their messages. Their codes say enough.
    message: code === undefined ? cause.message : undefined,
    stack: cause.stack?.match(/^ {4}at .*$/gm)?.join("\n"),
  };
}
