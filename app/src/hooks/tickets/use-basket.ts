import { findById } from "@park/domain/content/content-lookup";
import { runsOn } from "@park/domain/content/event-days";
import { countTickets, ticketTypesOnSale } from "@park/domain/orders/pricing";
import type { PurchaseEvent } from "@park/domain/tickets/purchase-machine";
import { correctPrices, quoteBasket } from "@park/domain/tickets/purchase-view";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { dispatchPurchaseAtom, purchaseAtom } from "@/atoms/ticket-atoms";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";
import { useReportedSave } from "../ui/use-feedback";

/** What is being chosen, or nothing when no day is on sale. An event preselects its first open day and leads with its types. */
export function useBasket(eventId?: string) {
  const { parkInfo, events, ticketTypes } = useParkContent();
  const { basket } = useAtomValue(purchaseAtom);
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  const report = useReportedSave();
  const days = visitableDays(parkInfo.openDays, useParkNow());
  const event = findById(events, eventId);

  const suggested = (event && days.find(({ date }) => runsOn(event, date))) ?? days[0];
  // The day that the screen opened on counts as chosen, so that it cannot change unannounced at closing time.
  const [firstSuggested] = useState(suggested?.date);
  const isForAnotherOuting = event !== undefined && basket.eventId !== event.id;
  const chosen = (isForAnotherOuting ? undefined : basket.date) ?? firstSuggested;
  const day = days.find(({ date }) => date === chosen) ?? suggested;
  if (!day) return undefined;

  const quote = quoteBasket(basket, ticketTypes, day.date);
  const rank = (id: string) => (event?.ticketTypeIds.includes(id) ? 0 : 1);
  const save = (choice: PurchaseEvent) => report(dispatch(choice));

  return {
    event,
    days,
    day,
    /** The chosen day, if it is no longer on sale. `day` is then only a suggestion. */
    lapsedDate: chosen === day.date ? undefined : chosen,
    types: ticketTypesOnSale(correctPrices(basket, ticketTypes), day.date).sort((a, b) => rank(a.id) - rank(b.id)),
    quantities: basket.quantities,
    lines: quote.lines,
    /** How many of the chosen tickets are not on sale for this day. */
    leftOut: Object.values(basket.quantities).reduce((sum, qty) => sum + qty, 0) - countTickets(quote.lines),
    setDate: (date: ParkDate) => void save({ type: "chose", date, eventId }),
    count: (ticketTypeId: string, by: 1 | -1) =>
      void save({ type: "chose", date: chosen ?? day.date, eventId, count: { ticketTypeId, by } }),
    /** Resolves with whether it was stored. */
    agree: () => save({ type: "agreed", quote, eventId }),
  };
}
