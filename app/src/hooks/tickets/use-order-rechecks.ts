import { addDays, toParkMoment } from "@park/domain/time/park-time";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { orders, recheckOrderAtom, sendingOrderIdAtom } from "@/atoms/order-atoms";

const WHILE_PENDING_MS = 20_000;

/**
 * Re-checks pending orders, and paid ones for a refund, on mount, foreground and reconnect. Past visits pile up, so
 * only the screens that show them ask for those.
 */
export function useOrderRechecks({ includePast = false } = {}): void {
  const store = useStore();
  const anyPending = useAtomValue(orders.allAtom).some(({ status }) => status === "pending");

  useQuery({
    queryKey: ["order-rechecks", includePast],
    gcTime: 0,
    refetchInterval: anyPending && !includePast && WHILE_PENDING_MS,
    async queryFn() {
      // A day's margin covers any time zone, so this works with no content.
      const since = includePast ? "" : addDays(toParkMoment(Date.now(), "UTC").date, -1);
      const open = store
        .get(orders.allAtom)
        .filter(({ status, visitDate }) => status === "pending" || (status === "paid" && visitDate >= since))
        .filter(({ id }) => id !== store.get(sendingOrderIdAtom));
      await Promise.allSettled(open.map((order) => store.set(recheckOrderAtom, order)));
      return null;
    },
  });
}
