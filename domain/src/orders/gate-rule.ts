import type { DayHours } from "../time/opening-hours";
import { toParkMoment } from "../time/park-time";
import type { ClockTime } from "../time/time-schema";
import type { NotYet, Scan, Verdict } from "./gate-schema";
import type { OrderAnswer, OrderLine } from "./order-schema";
import { countTickets } from "./pricing";
import { entryTime, standingLines } from "./ticket-rules";

export interface GateOrder extends Pick<OrderAnswer, "orderNumber" | "status" | "visitDate" | "lines"> {
  buyerName?: string;
  /** Latest first. */
  admitted: readonly { scanId: string; people: number; at: Date }[];
}

export interface GateCalendar {
  timeZone: string;
  openDays: readonly DayHours[];
}

/** What a gate answers at `now`. The caller counts the people of an `admit`, unless it has counted this scan before. */
export function judgeTicket(
  order: GateOrder,
  scan: Pick<Scan, "id" | "people">,
  { timeZone, openDays }: GateCalendar,
  now: number,
): Verdict {
  const { orderNumber, status, visitDate, lines, buyerName, admitted } = order;
  const party = { orderNumber, lines, buyerName };
  const standing = standingLines(lines);
  const entered = admitted.reduce((sum, { people }) => sum + people, 0);
  // A ticket can be refunded after its holder has entered.
  const remaining = Math.max(0, countTickets(standing) - entered);

  const { date, time } = toParkMoment(now, timeZone);
  const today = openDays.find((day) => day.date === date);
  const notYet = listNotYet(standing, time, today?.closeTime);
  const admit = (people: number, left: number): Verdict => ({
    ...party,
    result: "admit",
    people,
    remaining: left,
    ...(left > 0 && notYet.length > 0 && { notYet }),
  });

  const sameScan = admitted.find(({ scanId }) => scanId === scan.id);
  if (sameScan) return admit(sameScan.people, remaining);

  if (status === "refunded" || (status === "paid" && standing.length === 0)) return { ...party, result: "refunded" };
  if (status !== "paid" || !visitDate) return { ...party, result: "unpaid" };
  const [latest] = admitted;
  if (latest && remaining === 0) return { ...party, result: "already_used", usedAt: latest.at.toISOString(), timeZone };
  if (visitDate !== date) return { ...party, result: "wrong_day", visitDate };
  if (today?.open === false) return { ...party, result: "day_closed" };

  // Whoever has entered held a ticket that was valid by then, so counting people is enough.
  const mayEnter = Math.max(0, remaining - countTickets(notYet));
  const { people = mayEnter } = scan;
  if (mayEnter > 0 && people > remaining) return { ...party, result: "too_many", remaining };
  if (mayEnter === 0 || people > mayEnter) return { ...party, result: "too_early", mayEnter, notYet };
  return admit(people, remaining - people);
}

function listNotYet(lines: OrderLine[], time: ClockTime, closeTime: ClockTime | null | undefined): NotYet[] {
  return lines.flatMap(({ name, qty, entryFrom }) => {
    // On a day without hours, a time that is counted back from closing holds nobody up.
    const from = entryFrom && entryTime(entryFrom, closeTime ?? "00:00");
    return from && time < from ? { name, qty, from } : [];
  });
}
