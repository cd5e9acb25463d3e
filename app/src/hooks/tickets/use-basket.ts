import { findById } from "@park/domain/content/content-lookup";
import { priceLines, ticketTypesOnSale, totalMinor } from "@park/domain/orders/pricing";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { basketAtom } from "@/atoms/checkout-atoms";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../use-park-now";

/** What is being bought. An event only preselects its first open day and puts its ticket types first. */
export function useBasket(eventId?: string) {
  const content = useParkContent();
  const [basket, setBasket] = useAtom(basketAtom);
  const days = visitableDays(content.parkInfo.openDays, useParkNow());
  const event = findById(content.events, eventId);

  const eventDate = event && days.find(({ date }) => event.startDate <= date && date <= event.endDate)?.date;
  useEffect(() => {
    if (eventDate) setBasket((current) => ({ ...current, date: eventDate }));
  }, [eventDate, setBasket]);

  const day = days.find(({ date }) => date === basket.date) ?? days[0];
  const priceList = basket.correctedTypes ?? content.ticketTypes;
  const rank = (id: string) => (event?.ticketTypeIds.includes(id) ? 0 : 1);
  const wanted = Object.entries(basket.quantities).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
  const lines = day ? priceLines(wanted, priceList, day.date).lines : [];

  return {
    event,
    days,
    day,
    /** The day that the visitor chose is no longer on sale, and `day` is only a suggestion. */
    dayLapsed: basket.date !== undefined && basket.date !== day?.date,
    types: day ? ticketTypesOnSale(priceList, day.date).sort((a, b) => rank(a.id) - rank(b.id)) : [],
    quantities: basket.quantities,
    lines,
    total: totalMinor(lines),
    setDate: (date: ParkDate) => setBasket((current) => ({ ...current, date })),
    setQuantity: (id: string, qty: number) =>
      setBasket((current) => ({ ...current, quantities: { ...current.quantities, [id]: qty } })),
  };
}
