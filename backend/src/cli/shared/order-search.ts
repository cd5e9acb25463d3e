import { foundOrdersSchema, type OfficeOrder, type OrderSearch } from "@park/domain/orders/office-schema";
import { OperatorError } from "../../operator-error";
import type { StaffClient } from "./staff-client";

export const searchInPages = (client: StaffClient, search: OrderSearch) =>
  client.list("/staff/orders/search", foundOrdersSchema, "orders", { json: search });

export async function findOrders(client: StaffClient, search: OrderSearch): Promise<OfficeOrder[]> {
  const orders: OfficeOrder[] = [];
  for await (const page of searchInPages(client, search)) orders.push(...page);
  return orders;
}

export async function findOrder(client: StaffClient, orderNumber: string): Promise<OfficeOrder> {
  const [order] = await findOrders(client, { by: "number", orderNumber });
  if (!order) throw new OperatorError("No order has that number.");
  return order;
}
