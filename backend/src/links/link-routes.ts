import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { appLinkRoutes, type AppLinks } from "./app-link-routes";
import { type PageContext, pageRoutes } from "./page-routes";
import { previewRoutes } from "./preview-routes";
import { webFileRoutes } from "./web-file-routes";

/** Everything that a link to the app can lead to. None of it is part of the API. */
export const linkRoutes: FastifyPluginAsyncZod<PageContext & { appLinks: AppLinks }> = async (app, context) => {
  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  await app.register(appLinkRoutes, context);
  await app.register(pageRoutes, context);
  await app.register(previewRoutes, context);
  await app.register(webFileRoutes, context);
};
