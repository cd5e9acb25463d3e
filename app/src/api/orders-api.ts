import { type Availability, availabilitySchema } from "@park/domain/orders/availability-schema";
import {
  type FindRequest,
  type FoundOrder,
  foundOrderSchema,
  MAX_ORDERS_PER_READ,
  type OrderAnswer,
  type OrderRequest,
  priceChangedSchema,
  type TicketStatus,
  ticketStatusSchema,
  tolerantOrderAnswerSchema,
} from "@park/domain/orders/order-schema";
import type { Refusal } from "@park/domain/tickets/purchase-machine";
import { refusalCodeSchema } from "@park/domain/tickets/purchase-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import { isAxiosError } from "axios";
import { z } from "zod";
import { bankReturnUrl } from "@/services/payments/stripe";
import { apiClient, errorCodeOf, knownErrorCode } from "./api-client";

/** Rejects when it is unknown what became of the order. */
export async function postOrder(request: OrderRequest): Promise<OrderAnswer | Refusal> {
  try {
    return tolerantOrderAnswerSchema.parse(
      (await apiClient.post("/orders", { ...request, returnUrl: bankReturnUrl })).data,
    );
  } catch (error) {
    const refused = knownErrorCode(error, refusalCodeSchema.options);
    if (!refused || !isAxiosError(error)) throw error;
    return { refused, ticketTypes: priceChangedSchema.safeParse(error.response?.data).data?.ticketTypes };
  }
}

/** Nothing when the backend itself says that it has no such order. */
export async function fetchOrder(id: string): Promise<OrderAnswer | undefined> {
  try {
    return tolerantOrderAnswerSchema.parse((await apiClient.get(`/orders/${id}`)).data);
  } catch (error) {
    if (errorCodeOf(error) === "not_found") return undefined;
    throw error;
  }
}

/** Leaves out the orders that the backend does not have. */
export async function fetchOrders(ids: string[]): Promise<OrderAnswer[]> {
  const found: OrderAnswer[] = [];
  for (let first = 0; first < ids.length; first += MAX_ORDERS_PER_READ) {
    const params = { ids: ids.slice(first, first + MAX_ORDERS_PER_READ).join() };
    const { data } = await apiClient.get("/orders", { params });
    found.push(...z.object({ orders: z.array(tolerantOrderAnswerSchema) }).parse(data).orders);
  }
  return found;
}

export async function cancelOrder(id: string): Promise<OrderAnswer> {
  return tolerantOrderAnswerSchema.parse((await apiClient.post(`/orders/${id}/cancel`, {})).data);
}

/** With the revision, a request that arrives late cannot undo a later move. */
export async function moveOrder(
  { id, revision }: Pick<OrderAnswer, "id" | "revision">,
  visitDate: ParkDate,
): Promise<OrderAnswer> {
  return tolerantOrderAnswerSchema.parse((await apiClient.post(`/orders/${id}/move`, { visitDate, revision })).data);
}

export async function findOrder(request: FindRequest): Promise<FoundOrder> {
  const { reason, nextAction } = tolerantOrderAnswerSchema.shape;
  return foundOrderSchema.extend({ reason, nextAction }).parse((await apiClient.post("/tickets/find", request)).data);
}

export async function fetchTicketStatus(code: string): Promise<TicketStatus> {
  return ticketStatusSchema.parse((await apiClient.get(`/tickets/${encodeURIComponent(code)}`)).data);
}

export async function fetchAvailability(): Promise<Availability> {
  return availabilitySchema.parse((await apiClient.get("/availability")).data);
}
