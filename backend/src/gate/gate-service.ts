import type { Scan, Verdict } from "@park/domain/orders/gate-schema";
import { countTickets } from "@park/domain/orders/pricing";
import { toParkMoment } from "@park/domain/time/park-time";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { readOrderNumber, readTicketCode } from "../orders/order-codes";
import { type LockedOrder, withLockedOrder } from "./gate-store";

export async function judgeScan(db: Database, scan: Scan, now: number, timeZone: string): Promise<Verdict> {
  const orderNumber = readOrderNumber(scan.ticket);
  const value = orderNumber ?? readTicketCode(scan.ticket);

  async function decide({ order, admitted, admit }: LockedOrder): Promise<Verdict> {
    const { status, visitDate, lines } = order;
    const party = { orderNumber: order.orderNumber, lines, buyerName: orderNumber && order.buyerName };
    const remaining = admitted.reduce((left, { people }) => left - people, countTickets(lines));

    const sameScan = admitted.find(({ scanId }) => scanId === scan.id);
    if (sameScan) return { ...party, result: "admit", people: sameScan.people, remaining };

    if (status === "refunded") return { ...party, result: "refunded" };
    if (status !== "paid" || !visitDate) return { ...party, result: "unpaid" };
    const [latest] = admitted;
    if (latest && remaining === 0)
      return { ...party, result: "already_used", usedAt: latest.at.toISOString(), timeZone };
    if (visitDate !== toParkMoment(now, timeZone).date) return { ...party, result: "wrong_day", visitDate };

    const { people = remaining } = scan;
    if (people > remaining) return { ...party, result: "too_many", remaining };
    if (!(await admit({ scanId: scan.id, orderId: order.id, people, at: new Date(now) }))) {
      throw new ApiError(409, "scan_conflict", "This id belongs to a scan of another ticket.");
    }
    return { ...party, result: "admit", people, remaining: remaining - people };
  }

  const verdict = value && (await withLockedOrder(db, orderNumber ? "orderNumber" : "ticketCode", value, decide));
  return verdict || { result: "unknown" };
}
