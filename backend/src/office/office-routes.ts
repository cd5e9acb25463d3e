import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import {
  forgetRequestSchema,
  forgottenSchema,
  foundOrdersSchema,
  officeMoveRequestSchema,
  officeOrderSchema,
  orderSearchSchema,
  refundRequestSchema,
} from "@park/domain/orders/office-schema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { sendList } from "../http/json-list";
import { createOfficeService, type OfficeContext } from "./office-service";

// These routes take a body, so that e-mail addresses and order numbers stay out of a proxy's log of URLs.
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
        summary: "Refund an order, or some of its tickets. Safe to repeat.",
        body: refundRequestSchema,
        response: { 200: officeOrderSchema, 404: apiErrorSchema, 409: apiErrorSchema, 422: apiErrorSchema },
      },
    },
    (request) => office.refund(request.body),
  );

  app.post(
    "/staff/moves",
    {
      config: { access: "staff" },
      schema: {
        summary: "Move an order to another day. Safe to repeat.",
        body: officeMoveRequestSchema,
        response: { 200: officeOrderSchema, 404: apiErrorSchema, 409: apiErrorSchema, 422: apiErrorSchema },
      },
    },
    ({ body }) => office.move(body.orderNumber, body.visitDate),
  );

  app.post(
    "/staff/forget",
    {
      config: { access: "staff" },
      schema: {
        summary: "Erase a person's name and address from orders and subscribers. Safe to repeat.",
        body: forgetRequestSchema,
        response: { 200: forgottenSchema },
      },
    },
    (request) => office.forget(request.body.email),
  );
};
