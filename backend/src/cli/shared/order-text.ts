import type { OfficeOrder } from "@park/domain/orders/office-schema";
import type { OrderLine } from "@park/domain/orders/order-schema";
import { countTickets, formatMoney } from "@park/domain/orders/pricing";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import type { CsvColumns } from "./csv";

export const describeLines = (lines: readonly OrderLine[]) => lines.map(({ qty, name }) => `${qty} ${name}`).join(", ");

export const count = (n: number, one: string, many = `${one}s`) => `${n} ${n === 1 ? one : many}`;

/** Drops the marks that would let a name reverse or break the line around it. */
export const printable = (text: string) => text.replace(/[\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, "");

export function ordersAsTable(orders: OfficeOrder[]): string {
  const header = ["Order", "Status", "Visit", "Total", "Entered", "Tickets", "Buyer"];
  const rows = orders.map((order) => [
    order.orderNumber,
    order.refundStatus && order.refundStatus !== "succeeded" ? `refund ${order.refundStatus}` : order.status,
    order.visitDate ? PLAIN_FORMAT.date(order.visitDate, "monthDay") : "",
    formatMoney(order.totalMinor),
    `${order.admitted} of ${countTickets(order.lines)}`,
    describeLines(order.lines),
    printable(`${order.buyerName} <${order.buyerEmail}>`),
  ]);
  const table = [header, ...rows];
  const widths = header.map((_, column) =>
    table.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  return table
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}

export function ordersAsTotals(orders: OfficeOrder[]): string {
  const withStatus = (status: OfficeOrder["status"]) => orders.filter((order) => order.status === status);
  const money = (some: OfficeOrder[]) => formatMoney(some.reduce((sum, order) => sum + order.totalMinor, 0));
  const paid = withStatus("paid");
  const refunded = withStatus("refunded");

  const sold = new Map<string, number>();
  for (const { name, qty } of paid.flatMap((order) => order.lines)) sold.set(name, (sold.get(name) ?? 0) + qty);
  const entered = orders.reduce((sum, order) => sum + order.admitted, 0);
  return [
    `Paid: ${count(paid.length, "order")}, ${money(paid)}`,
    ...[...sold].map(([name, qty]) => `  ${qty} ${name}`),
    `Refunded: ${count(refunded.length, "order")}, ${money(refunded)}`,
    `Pending: ${withStatus("pending").length}. Failed: ${withStatus("failed").length}. People entered: ${entered}.`,
  ].join("\n");
}

export const ORDER_COLUMNS: CsvColumns<OfficeOrder> = {
  orderNumber: (order) => order.orderNumber,
  status: (order) => order.status,
  refundStatus: (order) => order.refundStatus,
  visitDate: (order) => order.visitDate,
  tickets: (order) => describeLines(order.lines),
  people: (order) => countTickets(order.lines),
  entered: (order) => order.admitted,
  total: (order) => (order.totalMinor / 100).toFixed(2),
  buyerName: (order) => order.buyerName,
  buyerEmail: (order) => order.buyerEmail,
  createdAt: (order) => order.createdAt,
  paymentId: (order) => order.paymentId,
};
