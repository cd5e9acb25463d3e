import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Database } from "../db/database";
import { isDiskFull } from "../db/database-errors";

/** Adds `/health`, which also watches the routes that are added to `app` after it. */
export function addHealthRoute(app: FastifyInstance, db: Database): void {
  // A database with a full disk still answers reads. Once a request has met one, only a write shows that it is over.
  let diskWasFull = false;
  app.addHook("onError", async (_request, _reply, error) => {
    diskWasFull ||= isDiskFull(error);
  });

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
      await db.execute(diskWasFull ? sql`create temporary table probe on commit drop as select 1` : sql`select 1`);
      diskWasFull = false;
      return reply.header("cache-control", "no-store").send({ status: "ok" });
    },
  );
}
