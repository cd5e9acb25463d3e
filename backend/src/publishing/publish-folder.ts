// PLACEHOLDER(publish)
import type { ServerContext } from "../server/server-context";

/** Publishes a park folder from inside the server's own process. Throws an OperatorError if the folder is invalid. */
export async function publishFolder(_context: ServerContext, _folder: string): Promise<void> {}
