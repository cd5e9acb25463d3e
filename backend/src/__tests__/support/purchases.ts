import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import type { FastifyInstance } from "fastify";
import type { OrderAnswer, OrderRequest } from "@park/domain/orders/order-schema";

/** The smallest park that sells tickets. It is open from 9 to 5 in Los Angeles, except on June 20, 2027. */
export const TICKET_PARK = fileURLToPath(new URL("ticket-park", import.meta.url));

/** A day that it sells tickets for, by the real clock: the first of a month, a month or two ahead. */
export const dayOnSale = () => `${new Date(Date.now() + 60 * 86_400_000).toISOString().slice(0, 8)}01`;

/** Two adults and a child, for the test server's today. */
export function purchase(overrides: Partial<OrderRequest> = {}): OrderRequest {
  return {
    id: randomUUID(),
    visitDate: "2027-06-15",
    lines: [
      { ticketTypeId: "adult", qty: 2 },
      { ticketTypeId: "child", qty: 1 },
    ],
    buyer: { name: "Ada Lovelace", email: "ada@example.org" },
    expectedTotalMinor: 7500,
    paymentToken: "test-ok",
    ...overrides,
  };
}

export function ordersApi(app: FastifyInstance) {
  const post = (payload: OrderRequest, remoteAddress?: string) =>
    app.inject({ method: "POST", url: "/orders", payload, remoteAddress });
  return {
    post,
    buy: async (overrides?: Partial<OrderRequest>) => (await post(purchase(overrides))).json<OrderAnswer>(),
    get: async (id: string) => (await app.inject(`/orders/${id}`)).json<OrderAnswer>(),
    move: (id: string, visitDate: string, revision?: number) =>
      app.inject({ method: "POST", url: `/orders/${id}/move`, payload: { visitDate, revision } }),
    cancel: async (id: string) =>
      (await app.inject({ method: "POST", url: `/orders/${id}/cancel` })).json<OrderAnswer>(),
  };
}
