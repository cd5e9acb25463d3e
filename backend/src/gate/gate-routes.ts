import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { scanSchema, verdictSchema } from "@park/domain/orders/gate-schema";
import { parkTimeZone, type Routes } from "../server/server-context";
import { judgeScan } from "./gate-service";

export const gateRoutes: Routes = async (app, { db, now, content }) => {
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
    (request) => judgeScan(db, request.body, now(), parkTimeZone(content)),
  );
};
