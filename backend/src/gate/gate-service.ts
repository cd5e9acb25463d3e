import { type GateCalendar, judgeTicket } from "@park/domain/orders/gate-rule";
import type { Scan, Verdict } from "@park/domain/orders/gate-schema";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { readOrderNumber, readTicketCode } from "../orders/order-codes";
import { type LockedOrder, withLockedOrder } from "./gate-store";

export async function judgeScan(db: Database, scan: Scan, calendar: GateCalendar, now: number): Promise<Verdict> {
  const orderNumber = readOrderNumber(scan.ticket);
  const value = orderNumber ?? readTicketCode(scan.ticket);

  async function decide({ order, admitted, admit }: LockedOrder): Promise<Verdict> {
    const verdict = judgeTicket({ ...order, admitted, buyerName: orderNumber && order.buyerName }, scan, calendar, now);
    if (verdict.result !== "admit" || admitted.some(({ scanId }) => scanId === scan.id)) return verdict;
    if (!(await admit({ scanId: scan.id, orderId: order.id, people: verdict.people, at: new Date(now) }))) {
      throw new ApiError(409, "scan_conflict", "This id belongs to a scan of another ticket.");
    }
    return verdict;
  }

  const verdict = value && (await withLockedOrder(db, orderNumber ? "orderNumber" : "ticketCode", value, decide));
  return verdict || { result: "unknown" };
}
