import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { contentRoutes, syncRoutes } from "../content/content-routes";
import { applyBrowserPolicy, applyPublicDataPolicy } from "../http/browser-policy";
import { answerWithError, refuseUnknownRoute } from "../http/error-handler";
import { registerOpenApi } from "../http/openapi";
import { type AccessSettings, guardRoutes } from "../http/route-access";
import { linkRoutes } from "../links/link-routes";
import { publishingRoutes } from "../publishing/publishing-routes";
import { subscriptionRoutes } from "../subscriptions/subscription-routes";
import type { ServerContext } from "./server-context";

const BODY_LIMIT_BYTES = 16 * 1024;

export async function buildApp(context: ServerContext, settings: AccessSettings): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    disableRequestLogging: true,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: answerWithError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithError).setNotFoundHandler(refuseUnknownRoute);
  await registerOpenApi(app);

  // Every phone in the park polls sync, so it skips the hooks that the other routes share.
  await app.register(async (scope) => {
    applyPublicDataPolicy(scope);
    await scope.register(syncRoutes, context);
  });
  await app.register(async (scope) => {
    await applyBrowserPolicy(scope);
    await guardRoutes(scope, settings);
    for (const routes of [contentRoutes, publishingRoutes, subscriptionRoutes, linkRoutes]) {
      await scope.register(routes, context);
    }
  });
  return app;
}
