import type { RunningServer } from "./start-server";

/** Resolves once a signal has come and the server has finished its work. */
export async function serveUntilStopped(server: RunningServer): Promise<void> {
  // The handlers stay: npm and tsx pass Ctrl-C on, so it arrives twice, and the second must not cut the first short.
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.stop();
}
