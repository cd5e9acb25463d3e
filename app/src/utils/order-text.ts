import type { OrderLine } from "@park/domain/orders/order-schema";

/** "2 × Adult, 1 × Child" */
export function describeParty(lines: Pick<OrderLine, "qty" | "name">[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(", ");
}

/** Names an order in an address. The whole id is its secret, so it stays out of the browser's history. */
export function orderKey({ id }: { id: string }): string {
  return id.slice(0, 8);
}
