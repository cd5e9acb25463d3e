import { type SQL, sql } from "drizzle-orm";

/** A placeholder for each named column of a prepared statement. Its value reaches the driver as it is, null included. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>;
}
