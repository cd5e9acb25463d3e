import { extname } from "node:path";
import { setTimeout } from "node:timers/promises";
import { syncAnswerSchema } from "@park/domain/content/sync-schema";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import { PUBLIC_DATA_HEADERS } from "../http/browser-policy";
import type { ContentService } from "./content-service";
import { IMAGE_PATH } from "./image-address";

const CATCH_UP_WAIT_MS = 500;

export const syncRoutes: FastifyPluginAsyncZod<{ content: ContentService }> = async (app, { content }) => {
  app.get(
    "/content/sync",
    {
      // Nothing is logged about a sync that succeeds, so it need not pay for a logger of its own.
      childLoggerFactory: (logger) => logger,
      onError: async (_request, reply) => void reply.headers(PUBLIC_DATA_HEADERS),
      schema: {
        summary: "Everything that the park has published, or what has changed since a version",
        querystring: z.object({ since: z.string().optional().describe("The `syncedAt` of the last answer applied") }),
        response: { 200: syncAnswerSchema, 503: apiErrorSchema },
      },
    },
    async ({ query: { since }, headers }, reply) => {
      // The phone may have its version from a server that saw a publish first, and must not be sent back in time.
      const held = content.answers()?.syncedAt;
      if (!held || (since ?? "") > held) await Promise.race([content.refresh(), setTimeout(CATCH_UP_WAIT_MS)]);

      const answer = content.answers()?.since(since, headers["accept-encoding"]);
      if (!answer) throw new ApiError(503, "not_published", "The park has not published its guide yet.");
      // The answer is complete, headers and all. Passing it through `reply.send` would only slow it down.
      reply.hijack().raw.writeHead(200, answer.headers).end(answer.body);
    },
  );
};

export const contentRoutes: FastifyPluginAsyncZod<{ content: ContentService }> = async (app, { content }) => {
  app.get(
    `${IMAGE_PATH}/:file`,
    { schema: { summary: "A picture named in the content", params: z.object({ file: z.string() }) } },
    async ({ params: { file } }, reply) => {
      const bytes = await content.image(file);
      if (!bytes) throw new ApiError(404, "not_found", "There is no such picture.");
      return reply
        .type(`image/${extname(file).slice(1)}`)
        .header("cache-control", "public, max-age=31536000, immutable")
        .send(bytes);
    },
  );
};
