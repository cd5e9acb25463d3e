import type { TicketType } from "@park/domain/content/content-schema";
import {
  type OrderAnswer,
  type OrderRequest,
  priceChangedSchema,
  tolerantOrderAnswerSchema,
} from "@park/domain/orders/order-schema";
import { isAxiosError } from "axios";
import { bankReturnUrl } from "@/services/payments/stripe";
import { apiClient, errorCodeOf } from "./api-client";

/** Only these prove that nothing was stored or charged. */
const REFUSALS = ["invalid", "price_changed", "order_conflict", "date_closed", "ticket_unavailable"] as const;

export interface Refusal {
  refused: (typeof REFUSALS)[number];
  ticketTypes?: TicketType[];
}

/** Rejects when it is unknown what became of the order. */
export async function postOrder(request: OrderRequest): Promise<OrderAnswer | Refusal> {
  try {
    return tolerantOrderAnswerSchema.parse(
      (await apiClient.post("/orders", { ...request, returnUrl: bankReturnUrl })).data,
    );
  } catch (error) {
    const refused = REFUSALS.find((code) => code === errorCodeOf(error));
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

export async function cancelOrder(id: string): Promise<OrderAnswer> {
  return tolerantOrderAnswerSchema.parse((await apiClient.post(`/orders/${id}/cancel`, {})).data);
}
