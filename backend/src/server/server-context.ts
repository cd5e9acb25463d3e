import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Logger } from "pino";
import type { ContentService } from "../content/content-service";
import type { Database } from "../db/database";
import type { AppLinks } from "../links/app-link-routes";
import type { OrderServices } from "../orders/order-services";

/** What every job's routes are built from. */
export interface ServerContext {
  db: Database;
  log: Logger;
  /** The clock that decides the park's date and time, in epoch milliseconds. A demo can start it anywhere. */
  now(): number;
  /** Where visitors reach this server, with no trailing slash. A demo knows it only once it listens. */
  publicUrl(): string;
  content: ContentService;
  orders: OrderServices;
  webBuildDir: string;
  appLinks: AppLinks;
}

/** Nothing is sold before the first publish, so until then any zone will do. */
export const parkTimeZone = (content: ContentService) => content.current()?.parkInfo.timeZone ?? "UTC";

export type Routes = FastifyPluginAsyncZod<ServerContext>;
