import { type AddressInfo, isIPv6 } from "node:net";
import type { FastifyInstance } from "fastify";
import type { Logger } from "pino";
import { startContentService } from "../content/content-service";
import type { Database } from "../db/database";
import type { AppLinks } from "../links/app-link-routes";
import { OperatorError } from "../operator-error";
import { createOrderServices, type OrderSettings } from "../orders/order-services";
import { WEB_BUILD_DIR } from "../package-paths";
import { type AppSettings, buildApp, type ServerContext } from "./build-app";
import { repeatJob } from "./repeat-job";

/** Under the 30 seconds that most process managers allow before they kill. */
const DRAIN_MS = 25_000;
const LOCAL_HOSTS = ["127.0.0.1", "0.0.0.0", "::"];

export interface ListenOptions {
  host: string;
  port: number;
}

export interface ServerSettings extends ListenOptions, AppSettings, OrderSettings {
  db: Database;
  log: Logger;
  now(): number;
  publicUrl?: string;
  webBuildDir?: string;
  appLinks: AppLinks;
  /** Runs before the first request is taken. */
  prepare?(context: ServerContext): Promise<unknown>;
}

export interface RunningServer {
  app: FastifyInstance;
  context: ServerContext;
  /** Its address from this machine. */
  url: string;
  stop(): Promise<void>;
}

export async function startServer(settings: ServerSettings): Promise<RunningServer> {
  const { db, log, now, host, port, processor, standIn, appLinks, webBuildDir = WEB_BUILD_DIR } = settings;
  const payment = processor.setup;
  const content = await startContentService({ db, log, now, payment });
  let url = "";
  const publicUrl = () => settings.publicUrl ?? url;
  const orders = createOrderServices({
    ...settings,
    publicUrl,
    currentOffer() {
      const offer = content.offer();
      return offer && standIn ? { ...offer, ticketTypes: standIn.adjustPrices(offer.ticketTypes) } : offer;
    },
  });
  const context = { db, log, now, payment, content, orders, webBuildDir, appLinks, publicUrl };

  try {
    await settings.prepare?.(context);
    const app = await buildApp(context, settings);
    url = await listen(app, host, port);
    const stopSweep = repeatJob(orders.sweepIntervalMs, orders.sweep, (err) => log.error({ err }, "the sweep failed"));
    return { app, context, url, stop: () => Promise.all([drain(app), stopSweep()]).then(() => content.stop()) };
  } catch (error) {
    await content.stop();
    throw error;
  }
}

/** Resolves once a signal has come and the server has finished its work. */
export async function serveUntilStopped(server: RunningServer): Promise<void> {
  // The handlers stay: npm and tsx pass Ctrl-C on, so it arrives twice, and the second must not cut the first short.
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.stop();
}

async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const problem = error.code === "EADDRINUSE" ? "it is in use. Choose another with --port" : error.code;
    throw new OperatorError(`Cannot listen on port ${port} of ${host}: ${problem}.`);
  });
  const name = LOCAL_HOSTS.includes(host) ? "localhost" : isIPv6(host) ? `[${host}]` : host;
  return `http://${name}:${(app.server.address() as AddressInfo).port}`;
}

/** Lets running requests finish. Node closes only the connections that are idle at the start, not those idle later. */
async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(deadline);
}
