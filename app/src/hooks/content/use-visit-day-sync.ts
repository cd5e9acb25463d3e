import { toParkMoment } from "@park/domain/time/park-time";
import { useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { nowAtom } from "@/atoms/clock-atoms";
import { itineraries } from "@/atoms/planner-atoms";
import { paidTicketsAtom } from "@/atoms/ticket-atoms";
import { VISIT_DAY_STALE_MS } from "@/constants/timing";
import { usePlanEntries } from "../schedule/use-plan-entries";
import { useOnForeground } from "../shell/use-on-foreground";
import { useOnline } from "../shell/use-online";
import { contentQuery } from "./content-query";
import { useContent } from "./use-content";

/** On a day with a ticket or a plan, also syncs on launch, foreground and reconnect, at most every five minutes. */
export function useVisitDaySync(): void {
  const queryClient = useQueryClient();
  const online = useOnline();
  const timeZone = useContent()?.parkInfo.timeZone;
  const now = useAtomValue(nowAtom);
  const planned = [...usePlanEntries(), ...useAtomValue(itineraries.allAtom)].map(({ date }) => date);
  const booked = useAtomValue(paidTicketsAtom).map(({ visitDate }) => visitDate);
  const isVisitDay = timeZone !== undefined && [...planned, ...booked].includes(toParkMoment(now, timeZone).date);

  const sync = () => {
    if (isVisitDay && online) void queryClient.prefetchQuery({ ...contentQuery, staleTime: VISIT_DAY_STALE_MS });
  };
  const syncNow = useEffectEvent(sync);
  useEffect(() => syncNow(), [isVisitDay, online]);
  useOnForeground(sync);
}
