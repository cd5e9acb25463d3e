import type { OfficeOrder } from "@park/domain/orders/office-schema";
import type { OrderLine } from "@park/domain/orders/order-schema";
import { countTickets, formatMoney } from "@park/domain/orders/pricing";
import { standingLines } from "@park/domain/orders/ticket-rules";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import type { CsvColumns } from "./csv";

export const describeLines = (lines: readonly OrderLine[]) => lines.map(({ qty, name }) => `${qty} ${name}`).join(", ");

export const count = (n: number, one: string, many = `${one}s`) => `${n} ${n === 1 ? one : many}`;

/** Drops the marks that would let a name reverse or break the line around it. */
export const printable = (text: string) => text.replace(/[\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, "");

export const sumOf = (orders: OfficeOrder[], figure: (order: OfficeOrder) => number) =>
  orders.reduce((sum, order) => sum + figure(order), 0);

/** What the park keeps of a paid order. */
export const keptMinor = ({ totalMinor, returnedMinor, owedMinor }: OfficeOrder) =>
  totalMinor - returnedMinor - owedMinor;

/** The tickets that were taken off an order by part refunds. */
export const partRefundedLines = ({ lines }: OfficeOrder): OrderLine[] =>
  lines.flatMap((line) => (line.refundedQty ? { ...line, qty: line.refundedQty } : []));

export const describeBuyer = ({ buyerName, buyerEmail }: OfficeOrder) =>
  buyerEmail ? printable(`${buyerName} <${buyerEmail}>`) : "(erased)";

function describeStatus(order: OfficeOrder): string {
  const { status, refundStatus } = order;
  const part = status === "paid" ? "part " : "";
  if (refundStatus && refundStatus !== "succeeded") return `${part}refund ${refundStatus}`;
  return refundStatus || partRefundedLines(order).length > 0 ? `${part}refunded` : status;
}

function describeTickets(order: OfficeOrder): string {
  const refunded = partRefundedLines(order);
  if (order.status !== "paid" || refunded.length === 0) return describeLines(order.lines);
  return `${describeLines(standingLines(order.lines))} (refunded: ${describeLines(refunded)})`;
}

export function ordersAsTable(orders: OfficeOrder[]): string {
  const header = ["Order", "Status", "Visit", "Total", "Entered", "Tickets", "Buyer"];
  const rows = orders.map((order) => [
    order.orderNumber,
    describeStatus(order),
    order.visitDate ? PLAIN_FORMAT.date(order.visitDate, "monthDay") : "",
    formatMoney(order.totalMinor),
    `${order.admitted} of ${countTickets(order.status === "paid" ? standingLines(order.lines) : order.lines)}`,
    describeTickets(order),
    describeBuyer(order),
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

/** The three sums of money add up to all that was charged. */
export function ordersAsTotals(orders: OfficeOrder[]): string {
  const withStatus = (status: OfficeOrder["status"]) => orders.filter((order) => order.status === status);
  const paid = withStatus("paid");
  const sold = new Map<string, number>();
  for (const { name, qty } of paid.flatMap(({ lines }) => standingLines(lines))) {
    sold.set(name, (sold.get(name) ?? 0) + qty);
  }

  const refunded = orders.filter((order) => order.returnedMinor > 0 || order.refundStatus === "succeeded");
  const inPart = refunded.filter((order) => order.returnedMinor < order.totalMinor).length;
  const owed = orders.filter((order) => order.owedMinor > 0);
  const failed = owed.filter((order) => order.refundStatus === "failed");
  const underWay = owed.filter((order) => order.refundStatus !== "failed");
  const owedOn = (some: OfficeOrder[]) => describeSum(some, (order) => order.owedMinor);
  const entered = sumOf(orders, (order) => order.admitted);
  return [
    `Paid: ${describeSum(paid, keptMinor)}`,
    ...[...sold].map(([name, qty]) => `  ${qty} ${name}`),
    `Refunded: ${describeSum(refunded, (order) => order.returnedMinor)}${inPart > 0 ? ` (${inPart} in part)` : ""}`,
    owed.length > 0 && `Not returned: ${owedOn(owed)}`,
    underWay.length > 0 && `  on its way: ${owedOn(underWay)}`,
    failed.length > 0 && `  refund failed: ${owedOn(failed)}`,
    `Pending: ${withStatus("pending").length}. Failed: ${withStatus("failed").length}. People entered: ${entered}.`,
  ]
    .filter(Boolean)
    .join("\n");
}

export const describeSum = (orders: OfficeOrder[], money: (order: OfficeOrder) => number) =>
  `${count(orders.length, "order")}, ${formatMoney(sumOf(orders, money))}`;

const asDollars = (amountMinor: number) => (amountMinor / 100).toFixed(2);

/** Spreadsheets depend on these names and their order, so a new column goes at the end. */
export const ORDER_COLUMNS: CsvColumns<OfficeOrder> = {
  orderNumber: (order) => order.orderNumber,
  status: (order) => order.status,
  refundStatus: (order) => order.refundStatus,
  visitDate: (order) => order.visitDate,
  tickets: (order) => describeLines(order.lines),
  people: (order) => countTickets(order.lines),
  entered: (order) => order.admitted,
  total: (order) => asDollars(order.totalMinor),
  buyerName: (order) => order.buyerName,
  buyerEmail: (order) => order.buyerEmail,
  createdAt: (order) => order.createdAt,
  paymentId: (order) => order.paymentId,
  refundedTickets: (order) => describeLines(order.status === "refunded" ? order.lines : partRefundedLines(order)),
  returned: (order) => asDollars(order.returnedMinor),
  notReturned: (order) => asDollars(order.owedMinor),
};
