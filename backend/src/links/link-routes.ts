import type { Routes } from "../server/server-context";
import { appLinkRoutes } from "./app-link-routes";
import { pageRoutes } from "./page-routes";
import { previewRoutes } from "./preview-routes";
import { webFileRoutes } from "./web-file-routes";

/** Everything that a link to the app can lead to. None of it is part of the API. */
export const linkRoutes: Routes = async (app, context) => {
  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  for (const routes of [appLinkRoutes, pageRoutes, previewRoutes, webFileRoutes]) await app.register(routes, context);
};
