import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import {
  foundOrdersSchema,
  officeOrderSchema,
  orderSearchSchema,
  refundRequestSchema,
} from "@park/domain/orders/office-schema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { sendList } from "../http/json-list";
import { createOfficeService, type OfficeContext } from "./office-service";

// Both routes take a body, so that e-mail addresses and order numbers stay out of a proxy's log of URLs.
export const officeRoutes: FastifyPluginAsyncZod<OfficeContext> = async (app, context) => {
  const office = createOfficeService(context);

  app.post(
    "/staff/orders/search",
    {
      config: { access: "staff" },
      schema: { summary: "Find orders", body: orderSearchSchema, response: { 200: foundOrdersSchema } },
    },
    (request, reply) => sendList(reply, foundOrdersSchema, "orders", office.search(request.body)),
  );

  app.post(
    "/staff/refunds",
    {
      config: { access: "staff" },
      schema: {
        summary: "Refund a whole order. Safe to repeat.",
        body: refundRequestSchema,
        response: { 200: officeOrderSchema, 404: apiErrorSchema, 409: apiErrorSchema },
      },
    },
    (request) => office.refund(request.body.orderNumber),
  );
};
