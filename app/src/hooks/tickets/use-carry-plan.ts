import { getWalkingNetwork } from "@park/domain/paths/walking-network";
import { earliestArrival, keepToHours } from "@park/domain/planner/day-options";
import { planDay } from "@park/domain/planner/plan-day";
import { carryPlan } from "@park/domain/tickets/carry-plan";
import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue, useStore } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { itineraries } from "@/atoms/planner-atoms";
import { meetings, planItems } from "@/atoms/schedule-atoms";
import { dispatchPurchaseAtom, paidTicketsAtom } from "@/atoms/ticket-atoms";
import { runInSlices } from "@/utils/run-in-slices";
import { useParkContent } from "../content/use-content";
import { readDayChoices } from "../planner/use-day-choices";
import { useParkNow } from "../shell/use-park-now";
import { useReportedSave, useSnackbar } from "../ui/use-feedback";
import { useFormat } from "../ui/use-format";

/** The offer to bring a plan along to a moved order's day. Nothing when no plan was left behind. */
export function useCarryPlan({ id, visitDate, movedFrom = [] }: TicketOrder) {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const content = useParkContent();
  const now = useParkNow();
  const report = useReportedSave();
  const showSnackbar = useSnackbar();
  const allItems = useAtomValue(planItems.allAtom);
  const allMeetings = useAtomValue(meetings.allAtom);
  const allItineraries = useAtomValue(itineraries.allAtom);

  const on = (wanted: ParkDate | undefined) => (record: { date: ParkDate }) => record.date === wanted;
  const planned = [...allItems, ...allMeetings, ...allItineraries];
  const from = movedFrom.filter((date) => date !== visitDate && planned.some(on(date))).at(-1);
  const day = visitableDays(content.parkInfo.openDays, now).find(on(visitDate));

  // With no plan left behind, one that is made for the old day later has nothing to do with this move.
  useEffect(() => {
    if (!from) store.set(dispatchPurchaseAtom, { type: "settledPlan", id }).catch(() => undefined);
  }, [from, id, store]);
  if (!from || !day) return undefined;

  const old = { items: allItems.filter(on(from)), meetings: allMeetings.filter(on(from)) };
  const carried = carryPlan(old, visitDate, content.schedule, now);
  const settle = () => store.set(dispatchPurchaseAtom, { type: "settledPlan", id });

  /** The new day is written before the old one is cleared, so stopping halfway loses nothing. */
  const carry = async () => {
    for (const item of carried.items) await store.set(planItems.saveAtom, item);
    for (const meeting of carried.meetings) await store.set(meetings.saveAtom, meeting);

    const oldOptions = allItineraries.find(on(from))?.options;
    if (oldOptions && !allItineraries.some(on(visitDate))) {
      const options = keepToHours(oldOptions, { ...day, openTime: earliestArrival(day, now) });
      const request = { ...readDayChoices(store.get, content, visitDate), options };
      const itinerary = await runInSlices(planDay(request, getWalkingNetwork(content.parkInfo, options)));
      await store.set(itineraries.saveAtom, itinerary);
    }

    // Another ticket may still be for the old day. Otherwise its reminders would ring at home.
    if (!store.get(paidTicketsAtom).some((ticket) => ticket.visitDate === from)) {
      for (const item of old.items) await store.set(planItems.removeAtom, item.scheduleItemId);
      for (const meeting of old.meetings) await store.set(meetings.removeAtom, meeting.id);
      await store.set(itineraries.removeAtom, from);
    }
    await settle();
    showSnackbar(t("tickets.carry.done", { date: format.date(visitDate) }));
  };

  return { from, lost: carried.lost, accept: () => report(carry()), decline: () => report(settle()) };
}
