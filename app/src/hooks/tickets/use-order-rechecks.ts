import { followTicket } from "@park/domain/tickets/held-ticket";
import { addDays, toParkMoment } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { fetchOrders, fetchTicketStatus } from "@/api/orders-api";
import { dispatchPurchaseAtom, ordersAtom, paidTicketsAtom, sharedTickets } from "@/atoms/ticket-atoms";
import { usePaymentFlow } from "./use-payment-flow";

const WHILE_PENDING_MS = 20_000;
/** A recent ticket may be for a day that a storm closed, or may have been moved by the office since. */
const RECENT_DAYS = 30;

/** Runs on mount, foreground and reconnect. The result goes into the stored orders, and a failure changes nothing. */
function useRecheck(name: string, recheck: () => Promise<unknown>, refetchInterval: number | false = false): void {
  useQuery({ queryKey: ["recheck", name], queryFn: () => recheck().then(() => null), gcTime: 0, refetchInterval });
}

function useRecheckFriendTicket() {
  const store = useStore();
  return async (code: string) => {
    const latest = await fetchTicketStatus(code);
    await store.set(sharedTickets.updateAtom, code, (ticket) => followTicket(ticket, latest));
  };
}

/** Asks whether the paid tickets from a day on have been moved or refunded. The buyer's own share one request. */
function useRecheckPaid() {
  const store = useStore();
  const recheckFriendTicket = useRecheckFriendTicket();

  async function recheckOrders(ids: string[]) {
    if (ids.length === 0) return;
    await store.set(dispatchPurchaseAtom, { type: "answered", answers: await fetchOrders(ids) });
  }

  return (since: ParkDate) => {
    const tickets = store.get(paidTicketsAtom).filter(({ visitDate, dayClosed }) => visitDate >= since || dayClosed);
    const friendCodes = tickets.flatMap(({ id, codePayload }) => (id || !codePayload ? [] : codePayload));
    return Promise.allSettled([
      recheckOrders(tickets.flatMap(({ id }) => id ?? [])),
      ...friendCodes.map(recheckFriendTicket),
    ]);
  };
}

/** Follows pending, upcoming and recent tickets, whichever screen is open. */
export function useOpenOrderRechecks(): void {
  const { recheck } = usePaymentFlow();
  const recheckPaid = useRecheckPaid();
  const pending = useAtomValue(ordersAtom).filter(({ status }) => status === "pending");

  useRecheck(
    "pending",
    () => Promise.all(pending.map(({ id }) => recheck(id))),
    pending.length > 0 && WHILE_PENDING_MS,
  );
  useRecheck("upcoming", () => recheckPaid(addDays(toParkMoment(Date.now(), "UTC").date, -RECENT_DAYS)));
}

/** Past visits pile up, so only the list that shows them asks about those. */
export function useAllOrderRechecks(): void {
  const recheckPaid = useRecheckPaid();
  useRecheck("all", () => recheckPaid(""));
}

export function useOrderRecheck(id: string): void {
  const { recheck } = usePaymentFlow();
  useRecheck(id, () => recheck(id));
}

export function useFriendTicketRecheck(code: string): void {
  const recheck = useRecheckFriendTicket();
  useRecheck(code, () => recheck(code));
}
