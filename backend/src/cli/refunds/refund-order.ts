import type { OfficeOrder } from "@park/domain/orders/office-schema";
import type { OrderLine } from "@park/domain/orders/order-schema";
import { formatMoney, totalMinor } from "@park/domain/orders/pricing";
import { standingLines } from "@park/domain/orders/ticket-rules";
import { OperatorError } from "../../operator-error";
import { findOrder } from "../shared/order-search";
import { count, describeLines, keptMinor, ordersAsTable } from "../shared/order-text";
import type { StaffClient } from "../shared/staff-client";
import { confirmOrStop } from "../shared/terminal";
import { mayHaveHappened, NOTHING_REFUNDED, OUTCOMES, requestRefund } from "./refund-request";

/** Asks only a person at a terminal, so that a script can refund one order without --yes. */
export async function refundOrder(client: StaffClient, number: string, tickets?: string[], yes?: true): Promise<void> {
  const order = await findOrder(client, number);
  const asks = !yes && process.stdin.isTTY && order.status === "paid";
  const refunded = await (tickets
    ? refundPart(client, order, chooseLines(order, tickets), asks)
    : refundWhole(client, order, asks));
  if (refunded.admitted > 0) console.log(`${describeEntered(refunded)} had already entered on it.`);
  if (refunded.refundStatus === "failed") process.exitCode = 1;
}

const describeEntered = ({ admitted }: OfficeOrder) => count(admitted, "person", "people");
const describeOutcome = ({ refundStatus }: OfficeOrder) => OUTCOMES[refundStatus ?? "succeeded"];

async function confirmRefund(order: OfficeOrder, what: string, amountMinor: number): Promise<void> {
  console.log(ordersAsTable([order]));
  if (order.returnedMinor > 0) console.log(`${formatMoney(order.returnedMinor)} was returned earlier.`);
  if (order.admitted > 0) console.log(`${describeEntered(order)} already entered on this order.`);
  await confirmOrStop(`This voids ${what} and returns ${formatMoney(amountMinor)}.`, "refund", NOTHING_REFUNDED);
}

async function refundWhole(client: StaffClient, order: OfficeOrder, asks: boolean): Promise<OfficeOrder> {
  const { orderNumber } = order;
  if (asks) await confirmRefund(order, "the whole order", order.totalMinor - order.returnedMinor);
  const refunded = await requestRefund(client, { orderNumber });
  console.log(`Order ${orderNumber} (${formatMoney(order.totalMinor)}) ${describeOutcome(refunded)}.`);
  return refunded;
}

/** `chosen` are lines of the order, each with the `qty` to refund. */
async function refundPart(client: StaffClient, order: OfficeOrder, chosen: OrderLine[], asks: boolean) {
  const { orderNumber, refundStatus } = order;
  // Whoever types the same again while the money is stuck means to try again, not to refund more tickets.
  const isRetry =
    (refundStatus === "requested" || refundStatus === "failed") &&
    (order.status === "refunded" || chosen.every(({ qty, refundedQty = 0 }) => qty <= refundedQty));
  if (isRetry)
    console.log("An earlier refund is still owed, so this only asks for that money again and voids nothing more.");
  else checkTicketsLeft(order, chosen);

  const amountMinor = isRetry ? order.owedMinor : Math.min(totalMinor(chosen), keptMinor(order));
  if (asks && !isRetry) await confirmRefund(order, describeLines(chosen), amountMinor);

  const tickets = chosen.map(({ ticketTypeId, qty, refundedQty = 0 }) => ({
    ticketTypeId,
    refundedQty: isRetry ? refundedQty || qty : refundedQty + qty,
  }));
  const refunded = await requestRefund(client, { orderNumber, tickets }).catch((error: unknown) => {
    if (!mayHaveHappened(error)) throw error;
    const advice = `The refund may have been made. Look with "orders ${orderNumber}" before you run this again.`;
    throw new OperatorError(`${error.message}\n${advice}`);
  });
  const what = isRetry ? "the money still owed" : describeLines(chosen);
  console.log(`Order ${orderNumber}: ${what} (${formatMoney(amountMinor)}) ${describeOutcome(refunded)}.`);
  const left = refunded.status === "paid" && describeLines(standingLines(refunded.lines));
  console.log(left ? `Still valid: ${left}.` : "No ticket is left on it.");
  return refunded;
}

/** Reads `child=1`. A type goes by its id or by the name that `orders` shows, in any case. */
function chooseLines({ orderNumber, lines }: OfficeOrder, typedTickets: string[]): OrderLine[] {
  const chosen = new Map<string, OrderLine>();
  for (const typed of typedTickets) {
    const [, type, qty] = /^(.+?)\s*=\s*([1-9]\d*)$/.exec(typed.trim().toLowerCase()) ?? [];
    if (!type) throw new OperatorError(`"${typed}" is not a ticket type and a count, such as child=1.`);
    const line =
      lines.find(({ ticketTypeId }) => ticketTypeId.toLowerCase() === type) ??
      lines.find(({ name }) => name.toLowerCase() === type);
    if (!line) {
      const types = lines.map(({ ticketTypeId }) => ticketTypeId).join(", ");
      throw new OperatorError(`Order ${orderNumber} has no "${type}" ticket. It has: ${types}.`);
    }
    if (chosen.has(line.ticketTypeId)) throw new OperatorError(`Name "${type}" once, with its whole count.`);
    chosen.set(line.ticketTypeId, { ...line, qty: Number(qty) });
  }
  return [...chosen.values()];
}

function checkTicketsLeft({ orderNumber, status, lines }: OfficeOrder, chosen: OrderLine[]): void {
  if (status !== "paid") throw new OperatorError(`Order ${orderNumber} is ${status}, so there is nothing to refund.`);
  const standing = standingLines(lines);
  for (const { ticketTypeId, name, qty } of chosen) {
    const left = standing.find((line) => line.ticketTypeId === ticketTypeId)?.qty ?? 0;
    if (qty > left) {
      throw new OperatorError(`Order ${orderNumber} has ${left || "no"} ${name} left to refund. ${NOTHING_REFUNDED}`);
    }
  }
}
