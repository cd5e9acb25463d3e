import type { OrderLine } from "@park/domain/orders/order-schema";

/** "2 × Adult, 1 × Child" */
export function describeParty(lines: Pick<OrderLine, "qty" | "name">[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(", ");
}
