import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { scanSchema, verdictSchema } from "@park/domain/orders/gate-schema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { ContentService } from "../content/content-service";
import type { Database } from "../db/database";
import { judgeScan } from "./gate-service";

interface GateContext {
  db: Database;
  now(): number;
  content: ContentService;
}

export const gateRoutes: FastifyPluginAsyncZod<GateContext> = async (app, { db, now, content }) => {
  app.post(
    "/gate/scans",
    {
      config: { access: "gate" },
      schema: {
        summary: "Judge a ticket, and admit its party",
        body: scanSchema,
        response: { 200: verdictSchema, 409: apiErrorSchema },
      },
    },
    ({ body }) => {
      const calendar = { timeZone: content.timeZone(), openDays: content.current()?.parkInfo.openDays ?? [] };
      return judgeScan(db, body, calendar, now());
    },
  );
};
