import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { imageKeySchema, imageKeysSchema } from "../content/image-address";
import { findMissingImages, saveImage } from "../content/image-store";
import { MAX_SOURCE_MB, parkSourceSchema } from "../content/park-source";
import { previewPublish } from "./preview-service";
import { previewSchema, publishRequestSchema, publishResultSchema } from "./publishing-schema";
import { type PublishingContext, publishSource } from "./publishing-service";

export const publishingRoutes: FastifyPluginAsyncZod<PublishingContext> = async (app, context) => {
  const { db, now } = context;
  const staffUpload = { config: { access: "staff" }, bodyLimit: MAX_SOURCE_MB * 2 ** 20 } as const;
  app.addContentTypeParser("application/octet-stream", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    "/staff/images/missing",
    {
      ...staffUpload,
      schema: {
        summary: "Ask which pictures the server lacks",
        body: imageKeysSchema,
        response: { 200: imageKeysSchema },
      },
    },
    async ({ body }) => ({ keys: await findMissingImages(db, body.keys) }),
  );

  app.put(
    "/staff/images/:key",
    {
      ...staffUpload,
      schema: {
        summary: "Upload a picture",
        consumes: ["application/octet-stream"],
        params: z.object({ key: imageKeySchema }),
        body: z.instanceof(Buffer).meta({ type: "string", format: "binary" }),
        response: { 200: z.object({ key: imageKeySchema }) },
      },
    },
    async ({ params: { key }, body }) => {
      await saveImage(db, key, body);
      return { key };
    },
  );

  app.post(
    "/staff/content/preview",
    {
      ...staffUpload,
      schema: {
        summary: "Ask what publishing a checked park folder would do",
        body: parkSourceSchema,
        response: { 200: previewSchema },
      },
    },
    ({ body }) => previewPublish(db, body, now()),
  );

  app.put(
    "/staff/content",
    {
      ...staffUpload,
      schema: {
        summary: "Publish a checked park folder, whole",
        querystring: publishRequestSchema,
        body: parkSourceSchema,
        response: { 200: publishResultSchema, 409: apiErrorSchema.extend({ missing: z.array(z.string()).optional() }) },
      },
    },
    ({ body, query }) => publishSource(context, body, query),
  );
};
