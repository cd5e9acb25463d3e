import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { ParkContent } from "@park/domain/content/sync-schema";
import { APP_SECTIONS, SHARED_SECTION } from "@park/domain/sharing/app-sections";
import { CONTENT_SECTIONS, contentPath } from "@park/domain/sharing/content-address";
import type { FastifyReply } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { ContentService } from "../content/content-service";
import { ApiError } from "../http/api-error";
import { previewItem, previewPark, previewRemoved, previewShared, type Preview } from "./preview";
import { addPreview } from "./preview-page";

export interface PageContext {
  content: ContentService;
  publicUrl(): string;
  webBuildDir: string;
}

/** Every address of the app answers with the web build, which then opens on that screen. */
export const pageRoutes: FastifyPluginAsyncZod<PageContext> = async (app, { content, publicUrl, webBuildDir }) => {
  async function sendPage(reply: FastifyReply, path: string, findPreview: (park: ParkContent) => Preview | undefined) {
    const page = await readIndexPage(webBuildDir);
    const park = content.current();
    reply.type("text/html; charset=utf-8").header("cache-control", "no-cache");
    if (!park) return page;

    const preview = findPreview(park);
    if (!preview) reply.code(404);
    const address = { parkName: park.parkInfo.name, publicUrl: publicUrl(), path };
    return addPreview(page, preview ?? previewRemoved(park), address);
  }

  app.get("/", (_request, reply) => sendPage(reply, "/", previewPark));

  for (const section of APP_SECTIONS) {
    const findPreview = section === SHARED_SECTION ? previewShared : previewPark;
    for (const route of [`/${section}`, `/${section}/`, `/${section}/*`]) {
      app.get(route, ({ url }, reply) => sendPage(reply, url, findPreview));
    }
  }

  for (const section of CONTENT_SECTIONS) {
    app.get<{ Params: { id: string } }>(`/${section}/:id`, ({ params: { id } }, reply) =>
      sendPage(reply, contentPath({ section, id }), (park) => previewItem(park, { section, id })),
    );
  }
};

/** Read on each request, so that a rebuild needs no restart. */
function readIndexPage(webBuildDir: string): Promise<string> {
  return readFile(join(webBuildDir, "index.html"), "utf8").catch(() => {
    throw new ApiError(503, "unavailable", "The web app has not been built.");
  });
}
