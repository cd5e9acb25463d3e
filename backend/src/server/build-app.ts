import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { type FastifyPluginAsyncZod, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Logger } from "pino";
import { contentRoutes, syncRoutes } from "../content/content-routes";
import type { ContentService } from "../content/content-service";
import type { Database } from "../db/database";
import { gateRoutes } from "../gate/gate-routes";
import { applyBrowserPolicy } from "../http/browser-policy";
import { answerWithError, refuseUnknownRoute } from "../http/error-handler";
import { registerOpenApi } from "../http/openapi";
import { type AccessSettings, guardRoutes } from "../http/route-access";
import type { AppLinks } from "../links/app-link-routes";
import { linkRoutes } from "../links/link-routes";
import { officeRoutes } from "../office/office-routes";
import { availabilityRoutes } from "../orders/availability";
import { orderRoutes } from "../orders/order-routes";
import type { OrderServices } from "../orders/order-services";
import { webhookRoutes } from "../orders/webhook-routes";
import { publishingRoutes } from "../publishing/publishing-routes";
import type { StandIn } from "../stand-in/stand-in";
import { subscriptionRoutes } from "../subscriptions/subscription-routes";
import { addHealthRoute } from "./health-route";

const BODY_LIMIT_BYTES = 16 * 1024;
/** An idle connection outlasts a load balancer's usual minute, so that it is never closed under a request. */
const TIMEOUTS_MS = { requestTimeout: 120_000, keepAliveTimeout: 72_000 };

/** All that routes are built from. Each folder's routes name only the part that they use. */
export interface ServerContext {
  db: Database;
  log: Logger;
  /** The clock that decides the park's date and time, in epoch milliseconds. A demo can start it anywhere. */
  now(): number;
  /** Where visitors reach this server, with no trailing slash. A demo knows it only once it listens. */
  publicUrl(): string;
  payment: PaymentSetup;
  content: ContentService;
  orders: OrderServices;
  webBuildDir: string;
  appLinks: AppLinks;
}

const GUARDED_ROUTES: FastifyPluginAsyncZod<ServerContext>[] = [
  contentRoutes,
  publishingRoutes,
  orderRoutes,
  availabilityRoutes,
  webhookRoutes,
  gateRoutes,
  officeRoutes,
  subscriptionRoutes,
  linkRoutes,
];

export interface AppSettings extends AccessSettings {
  /** The proxies whose X-Forwarded-For is believed, as addresses or ranges. */
  trustProxy?: string;
  standIn?: StandIn;
}

export async function buildApp(context: ServerContext, settings: AppSettings): Promise<FastifyInstance> {
  const { trustProxy, standIn } = settings;
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds URLs, and an order's URL is enough to fetch its ticket.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    return503OnClosing: false,
    // With the demo's `timeout` switch on, requests never finish, so a stop cannot wait for them.
    forceCloseConnections: standIn !== undefined,
    ...TIMEOUTS_MS,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: answerWithError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithError).setNotFoundHandler(refuseUnknownRoute);
  standIn?.withholdAnswers(app);
  await registerOpenApi(app);

  // Every phone in the park polls sync, so it skips the hooks that the other routes share.
  await app.register(syncRoutes, context);

  await app.register(async (scope) => {
    await applyBrowserPolicy(scope);
    await guardRoutes(scope, settings);
    scope.addHook("onResponse", ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, "answered");
      done();
    });
    addHealthRoute(scope, context.db);
    for (const routes of GUARDED_ROUTES) await scope.register(routes, context);
    if (standIn) await scope.register(standIn.routes, context);
  });
  return app;
}
