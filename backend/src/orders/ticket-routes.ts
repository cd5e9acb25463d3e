import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { findRequestSchema, foundOrderSchema, ticketStatusSchema } from "@park/domain/orders/order-schema";
import { emailSchema } from "@park/domain/people/contact-schema";
import { ApiError } from "../http/api-error";
import { toAnswer } from "./order-answers";
import { readOrderNumber, readTicketCode } from "./order-codes";
import type { OrderServices } from "./order-services";

/** The ways to an order for someone who does not have its id. */
export const ticketRoutes: FastifyPluginAsyncZod<{ orders: OrderServices }> = async (app, { orders }) => {
  const { store, guessLimit } = orders;

  app.post(
    "/tickets/find",
    {
      schema: {
        summary: "Find a paid or refunded order by its number and its buyer's e-mail address",
        body: findRequestSchema,
        response: { 200: foundOrderSchema, 404: apiErrorSchema, 429: apiErrorSchema },
      },
    },
    async ({ body, ip }) => {
      const orderNumber = readOrderNumber(body.orderNumber);
      const email = emailSchema.safeParse(body.email.replace(/\s/g, "")).data;
      // What cannot be a number and an address is a slip, and not a guess.
      const order =
        orderNumber && email
          ? await guessLimit.attempt("address", normalizeIP(ip), () =>
              guessLimit.attempt("order", orderNumber, () => store.findSold(orderNumber, email)),
            )
          : undefined;
      if (!order?.visitDate) throw new ApiError(404, "not_found", "No order has that number and e-mail address.");
      const { visitDate, buyerName, createdAt } = order;
      return { ...(await toAnswer(order, orders)), visitDate, buyerName, createdAt: createdAt.toISOString() };
    },
  );

  app.get(
    "/tickets/:code",
    {
      schema: {
        summary: "Read how a ticket stands, by its code. It gives no way to change the order.",
        params: z.object({ code: z.string() }),
        response: { 200: ticketStatusSchema, 404: apiErrorSchema },
      },
    },
    async ({ params }) => {
      const code = readTicketCode(params.code);
      const order = code === undefined ? undefined : await store.findByCode(code);
      if (!order?.visitDate) throw new ApiError(404, "not_found", "There is no such ticket.");
      return ticketStatusSchema.parse(await toAnswer(order, orders));
    },
  );
};
