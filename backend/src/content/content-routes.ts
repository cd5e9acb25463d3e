import { extname } from "node:path";
import { setTimeout } from "node:timers/promises";
import { syncAnswerSchema } from "@park/domain/content/sync-schema";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import { PUBLIC_DATA_HEADERS } from "../http/browser-policy";
import type { Routes } from "../server/server-context";
import { IMAGE_PATH } from "./image-address";
import { SYNC_PATH } from "./sync-answers";

const CATCH_UP_WAIT_MS = 500;

export const syncRoutes: Routes = async (app, { content }) => {
  function sendAnswer(reply: FastifyReply, since: string | undefined): void {
    const answers = content.answers();
    if (!answers) throw new ApiError(503, "not_published", "The park has not published its guide yet.");
    // The whole answer is ready, so Fastify has nothing to add but time.
    answers.send(since, reply.request.raw, reply.raw);
    reply.hijack();
  }

  app.get(
    SYNC_PATH,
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
    ({ query: { since } }, reply) => {
      const held = content.answers()?.syncedAt;
      if (held && (since ?? "") <= held) return sendAnswer(reply, since);
      // The phone may have this cursor from a server that saw a publish first, and must not be sent back in time.
      Promise.race([content.refresh(), setTimeout(CATCH_UP_WAIT_MS)])
        .then(() => sendAnswer(reply, since))
        .catch((error) => reply.send(error));
    },
  );
};

export const contentRoutes: Routes = async (app, { content }) => {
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
