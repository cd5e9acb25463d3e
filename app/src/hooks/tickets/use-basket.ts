import { findById } from "@park/domain/content/content-lookup";
import { runsOn } from "@park/domain/content/event-days";
import { priceLines, ticketTypesOnSale, totalMinor } from "@park/domain/orders/pricing";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtom } from "jotai";
import { basketAtom } from "@/atoms/checkout-atoms";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";

/** What is being bought. An event only preselects its first open day and puts its ticket types first. */
export function useBasket(eventId?: string) {
  const content = useParkContent();
  const [basket, setBasket] = useAtom(basketAtom);
  const days = visitableDays(content.parkInfo.openDays, useParkNow());
  const event = findById(content.events, eventId);

  // A day that was chosen for another outing gives way to the event's.
  const chosen = event && basket.eventId !== event.id ? undefined : basket.date;
  const suggested = (event && days.find(({ date }) => runsOn(event, date))) ?? days[0];
  const day = days.find(({ date }) => date === chosen) ?? suggested;

  const { ticketTypes: priceList } = basket.correction?.corrects === content.ticketTypes ? basket.correction : content;
  const rank = (id: string) => (event?.ticketTypeIds.includes(id) ? 0 : 1);
  const wanted = Object.entries(basket.quantities).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
  const lines = day ? priceLines(wanted, priceList, day.date).lines : [];

  return {
    event,
    days,
    day,
    /** The day that the visitor chose is no longer on sale, and `day` is only a suggestion. */
    dayLapsed: chosen !== undefined && chosen !== day?.date,
    types: day ? ticketTypesOnSale(priceList, day.date).sort((a, b) => rank(a.id) - rank(b.id)) : [],
    quantities: basket.quantities,
    lines,
    total: totalMinor(lines),
    setDate: (date: ParkDate) => setBasket((current) => ({ ...current, date, eventId })),
    setQuantity: (id: string, qty: number) =>
      setBasket((current) => ({ ...current, quantities: { ...current.quantities, [id]: qty } })),
  };
}
