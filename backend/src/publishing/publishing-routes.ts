import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { z } from "zod";
import { imageKeySchema, imageKeysSchema } from "../content/image-address";
import { findMissingImages, saveImage } from "../content/image-store";
import type { Routes } from "../server/server-context";
import { MAX_SOURCE_MB, parkSourceSchema, publishResultSchema } from "./park-source";

export const publishingRoutes: Routes = async (app, { db, content }) => {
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

  app.put(
    "/staff/content",
    {
      ...staffUpload,
      schema: {
        summary: "Publish a checked park folder, whole",
        body: parkSourceSchema,
        response: { 200: publishResultSchema, 409: apiErrorSchema.extend({ missing: z.array(z.string()) }) },
      },
    },
    ({ body }) => content.publish(body),
  );
};
