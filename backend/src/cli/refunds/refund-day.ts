import pLimit from "p-limit";
import type { OfficeOrder } from "@park/domain/orders/office-schema";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import type { ParkDate } from "@park/domain/time/time-schema";
import { OperatorError } from "../../operator-error";
import { findOrders } from "../shared/order-search";
import { count, describeSum, ordersAsTotals } from "../shared/order-text";
import { ServerRefusal, type StaffClient } from "../shared/staff-client";
import { confirmOrStop, startProgress } from "../shared/terminal";
import { NOTHING_REFUNDED, OUTCOMES, requestRefund } from "./refund-request";

/** Enough to keep up with the server's pace while each refund takes the card processor a second. */
const AT_ONCE = 4;

const needsRefund = ({ status, refundStatus }: OfficeOrder) =>
  status === "paid" || refundStatus === "requested" || refundStatus === "failed";

/** Each order is a refund of its own, so a run that stops leaves nothing half done, and the next takes what is left. */
export async function refundDay(client: StaffClient, date: ParkDate, yes?: true): Promise<void> {
  const readDay = () => findOrders(client, { by: "visitDate", date });
  const day = PLAIN_FORMAT.date(date);
  const due = (await readDay()).filter(needsRefund);
  if (due.length === 0) console.log(`No order is left to refund for ${day}.`);
  else {
    console.log(`To refund for ${day}: ${describeSum(due, (order) => order.totalMinor - order.returnedMinor)}.`);
    const entered = due.filter(({ admitted }) => admitted > 0).length;
    if (entered > 0) console.log(`That includes ${count(entered, "order")} on which people have already entered.`);
    if (!yes) await confirmOrStop("This voids every ticket for that day.", "refund", NOTHING_REFUNDED);
    await refundAll(client, due, date);
  }

  const orders = await readDay();
  if (orders.length > 0) console.log(`\nThe day now stands at:\n${ordersAsTotals(orders)}`);
  const failed = orders.filter(({ refundStatus }) => refundStatus === "failed");
  for (const { orderNumber } of failed) console.log(`Order ${orderNumber} ${OUTCOMES.failed}.`);
  const late = orders.filter(({ status }) => status === "paid" || status === "pending").length;
  if (late > 0)
    console.log(`Not refunded: ${count(late, "order")} paid since the preview or still paying. Run this again.`);
  if (failed.length + late > 0) process.exitCode = 1;
}

async function refundAll(client: StaffClient, orders: OfficeOrder[], withDay: ParkDate): Promise<void> {
  console.log("Ctrl+C stops. Run the same command again to go on.");
  const advance = startProgress("Refunding", orders.length);
  const limit = pLimit(AT_ONCE);
  try {
    await limit.map(orders, async ({ orderNumber }) => {
      await requestRefund(client, { orderNumber, withDay }).catch((error: unknown) => {
        if (!(error instanceof ServerRefusal && error.body.code === "order_moved")) throw error;
        console.log(`Order ${orderNumber} has moved to another day, and keeps its tickets.`);
      });
      advance();
    });
  } catch (error) {
    limit.clearQueue();
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`${error.message}\nThe day is not finished. Run the same command again to go on.`);
  }
}
