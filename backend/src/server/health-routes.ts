import { sql } from "drizzle-orm";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import type { Database } from "../db/database";

export const healthRoutes: FastifyPluginAsyncZod<{ db: Database }> = async (app, { db }) => {
  app.get(
    "/health",
    {
      logLevel: "warn",
      schema: {
        summary: "Whether this server can reach its database",
        response: { 200: z.object({ status: z.literal("ok") }), 503: apiErrorSchema },
      },
    },
    async (_request, reply) => {
      await db.execute(sql`select 1`);
      return reply.header("cache-control", "no-store").send({ status: "ok" });
    },
  );
};
