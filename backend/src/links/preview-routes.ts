import { CONTENT_SECTIONS } from "@park/domain/sharing/content-address";
import type { FastifyReply } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { LRUCache } from "lru-cache";
import type { ContentService } from "../content/content-service";
import { refuseUnknownRoute } from "../http/error-handler";
import { PICTURE_FILE, pictureVersion, previewItem, previewPark, type Preview, type PreviewPicture } from "./preview";
import { drawPreviewPicture } from "./preview-picture";

/** Room for some three hundred pictures. */
const CACHE_BYTES = 32 * 1024 * 1024;

/** Each picture is drawn once, however many ask at the same moment, and only for published content. */
export const previewRoutes: FastifyPluginAsyncZod<{ content: ContentService }> = async (app, { content }) => {
  const pictures = new LRUCache<string, Buffer, PreviewPicture>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (jpeg) => jpeg.length,
    ignoreFetchAbort: true,
    async fetchMethod(_version, _stale, { context: picture }) {
      const photo = picture.photoUrl ? await content.image(picture.photoUrl) : undefined;
      return drawPreviewPicture(picture, photo);
    },
  });

  async function sendPicture(reply: FastifyReply, preview: Preview | undefined) {
    if (!preview) refuseUnknownRoute();
    const jpeg = await pictures.forceFetch(pictureVersion(preview.picture), { context: preview.picture });
    return reply.type("image/jpeg").header("cache-control", "public, max-age=86400").send(jpeg);
  }

  app.get(`/${PICTURE_FILE}`, (_request, reply) => {
    const park = content.current();
    return sendPicture(reply, park && previewPark(park));
  });

  for (const section of CONTENT_SECTIONS) {
    app.get<{ Params: { id: string } }>(`/${section}/:id/${PICTURE_FILE}`, ({ params: { id } }, reply) => {
      const park = content.current();
      return sendPicture(reply, park && previewItem(park, { section, id }));
    });
  }
};
