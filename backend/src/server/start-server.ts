import type { AddressInfo } from "node:net";
import type { FastifyInstance } from "fastify";
import type { Logger } from "pino";
import { startContentService } from "../content/content-service";
import type { Database } from "../db/database";
import type { AccessSettings } from "../http/route-access";
import { WEB_BUILD_DIR } from "../package-paths";
import { buildApp } from "./build-app";
import type { ServerContext } from "./server-context";

export interface ServerSettings extends AccessSettings {
  db: Database;
  log: Logger;
  now(): number;
  host: string;
  port: number;
  publicUrl?: string;
  webBuildDir?: string;
  env?: NodeJS.ProcessEnv;
  /** Runs before the first request is taken. */
  prepare?(context: ServerContext): Promise<unknown>;
}

export interface RunningServer {
  app: FastifyInstance;
  context: ServerContext;
  url: string;
  stop(): Promise<void>;
}

export async function startServer(settings: ServerSettings): Promise<RunningServer> {
  const { db, log, now, host, port, webBuildDir = WEB_BUILD_DIR, env = process.env } = settings;
  const content = await startContentService({ db, log, now, payment: { processor: "local" } });
  const ownUrl = () => `http://${host}:${(app.server.address() as AddressInfo).port}`;
  const context: ServerContext = {
    db,
    log,
    now,
    content,
    webBuildDir,
    env,
    publicUrl: () => settings.publicUrl ?? ownUrl(),
  };
  await settings.prepare?.(context);
  const app = await buildApp(context, settings);
  await app.listen({ host, port });
  return {
    app,
    context,
    url: ownUrl(),
    async stop() {
      await app.close();
      await content.stop();
    },
  };
}
