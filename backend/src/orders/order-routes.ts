import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import {
  MAX_ORDERS_PER_READ,
  moveRequestSchema,
  orderAnswerSchema,
  orderRequestSchema,
  priceChangedSchema,
  uuidSchema,
} from "@park/domain/orders/order-schema";
import { ApiError } from "../http/api-error";
import { toAnswer, toAnswers } from "./order-answers";
import type { OrderServices } from "./order-services";
import { ticketRoutes } from "./ticket-routes";

export const orderRoutes: FastifyPluginAsyncZod<{ orders: OrderServices }> = async (app, { orders }) => {
  const { checkout, store } = orders;
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });

  app.post(
    "/orders",
    {
      schema: {
        summary: "Buy tickets. Safe to repeat with the same id.",
        body: orderRequestSchema,
        response: {
          200: orderAnswerSchema,
          201: orderAnswerSchema,
          409: z.union([priceChangedSchema, apiErrorSchema]),
          422: apiErrorSchema,
        },
      },
    },
    async (request, reply) => {
      const { order, created } = await checkout.place(request.body, normalizeIP(request.ip));
      return reply.code(created ? 201 : 200).send(await toAnswer(order, orders));
    },
  );

  app.get(
    "/orders",
    {
      schema: {
        summary: "Read several orders as they are stored. Unknown ids are left out.",
        querystring: z.object({
          ids: z
            .string()
            .describe(`Up to ${MAX_ORDERS_PER_READ} ids, separated by commas`)
            .transform((ids) => ids.split(","))
            .pipe(z.array(uuidSchema).max(MAX_ORDERS_PER_READ)),
        }),
        response: { 200: z.object({ orders: z.array(orderAnswerSchema) }) },
      },
    },
    async ({ query: { ids } }) => ({ orders: await toAnswers(await store.findAll(ids), orders) }),
  );

  app.get(
    "/orders/:id",
    {
      schema: {
        summary: "Read an order's current status",
        params: z.object({ id: z.string() }),
        response: { 200: orderAnswerSchema, 404: apiErrorSchema },
      },
    },
    async ({ params: { id } }) => toAnswer(await findOrRefuse(id, checkout.find), orders),
  );

  app.post(
    "/orders/:id/move",
    {
      schema: {
        summary: "Change a paid order's date. No money moves. Safe to repeat.",
        params: z.object({ id: z.string() }),
        body: moveRequestSchema,
        response: { 200: orderAnswerSchema, 404: apiErrorSchema, 409: apiErrorSchema, 422: apiErrorSchema },
      },
    },
    async ({ params: { id }, body: { visitDate, revision } }) => {
      const order = await findOrRefuse(id, store.find);
      return toAnswer(await orders.move(order, visitDate, { seenRevision: revision }), orders);
    },
  );

  await app.register(cancelRoute, { orders });
  await app.register(ticketRoutes, { orders });
};

/** It takes no body, so it accepts whatever content type a client names for an empty one. */
const cancelRoute: FastifyPluginAsyncZod<{ orders: OrderServices }> = async (app, { orders }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));

  app.post(
    "/orders/:id/cancel",
    {
      schema: {
        summary: "Make sure that an order which is not paid yet never will be",
        params: z.object({ id: uuidSchema }),
        response: { 200: orderAnswerSchema },
      },
    },
    async (request) => toAnswer(await orders.checkout.cancel(request.params.id), orders),
  );
};

async function findOrRefuse<Found>(id: string, find: (id: string) => Promise<Found | undefined>): Promise<Found> {
  const order = uuidSchema.safeParse(id).success && (await find(id));
  if (!order) throw new ApiError(404, "not_found", "There is no such order.");
  return order;
}
