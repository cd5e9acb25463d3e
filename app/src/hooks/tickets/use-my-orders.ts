import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { canChangeDate } from "@park/domain/tickets/visit-days";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { clockAtomFor } from "@/atoms/clock-atoms";
import { ordersAtom } from "@/atoms/ticket-atoms";
import { useContent } from "../content/use-content";

/** The furthest-behind clock on Earth: with no content, no ticket is taken for past too soon. */
const LATEST_ZONE = "Etc/GMT+12";

/** The park's date, for screens that must work with no content. */
export function useTicketToday(): ParkDate {
  return useAtomValue(clockAtomFor(useContent()?.parkInfo.timeZone ?? LATEST_ZONE)).date;
}

/** The orders on this phone: usable ones soonest first, and the rest newest first. Needs no content. */
export function useMyOrders() {
  const today = useTicketToday();
  const all = useAtomValue(ordersAtom).filter(({ hidden }) => !hidden);
  const isUpcoming = (order: TicketOrder) =>
    order.status === "pending" || (order.status === "paid" && order.visitDate >= today) || canChangeDate(order, today);

  return {
    upcoming: all.filter(isUpcoming).sort((a, b) => a.visitDate.localeCompare(b.visitDate)),
    earlier: all.filter((order) => !isUpcoming(order)).sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
  };
}
