import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import type { OrderServices } from "./order-services";

const BODY_LIMIT_BYTES = 1024 * 1024;

/** Webhooks repeat and overtake each other, so each is only a hint to ask the processor how a payment stands. */
export const webhookRoutes: FastifyPluginAsyncZod<{ orders: OrderServices }> = async (app, { orders }) => {
  const { processor, store, settlement } = orders;
  const { readWebhook } = processor;
  if (!readWebhook) return;

  // The signature covers the exact bytes.
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  app.post(
    "/webhooks/stripe",
    {
      config: { access: "processor" },
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { hide: true, headers: z.looseObject({ "stripe-signature": z.string() }), body: z.instanceof(Buffer) },
    },
    async (request, reply) => {
      const paymentId = readWebhook(request.body, request.headers["stripe-signature"]);
      const order = paymentId && (await store.findByPayment(paymentId));
      if (paymentId && !order) app.log.warn({ paymentId }, "a webhook named a payment that no order has");
      if (order && (await settlement.refresh(order)).unanswered) {
        throw new ApiError(503, "unavailable", "The payment could not be read. Send this again.");
      }
      return reply.code(204).send();
    },
  );
};
