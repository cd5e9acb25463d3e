import type { TicketType } from "../content/content-schema";
import type { Availability, Scarcity } from "../orders/availability-schema";
import type { RequestedLine } from "../orders/order-schema";
import { priceLines } from "../orders/pricing";
import type { ParkDate } from "../time/time-schema";
import type { TicketOrder } from "./purchase-schema";

/** Until the backend has said what is scarce, nothing is shown as scarce. It still refuses what has sold out. */
export const NOTHING_SCARCE: Availability = { days: [], ticketTypes: [] };

export function typeScarcity(availability: Availability, date: ParkDate, id: string): Scarcity | undefined {
  return availability.ticketTypes.find((type) => type.date === date && type.ticketTypeId === id)?.status;
}

/** The worst of the day's own scarcity and that of the party's ticket types. */
export function dayScarcity(
  availability: Availability,
  date: ParkDate,
  party: readonly RequestedLine[] = [],
): Scarcity | undefined {
  const found = [
    availability.days.find((day) => day.date === date)?.status,
    ...party.map(({ ticketTypeId }) => typeScarcity(availability, date, ticketTypeId)),
  ];
  return (["sold_out", "few_left"] as const).find((status) => found.includes(status));
}

export function isOnSaleFor(party: readonly RequestedLine[], types: readonly TicketType[], date: ParkDate): boolean {
  return priceLines(party, types, date).unavailableIds.length === 0;
}

/** A paid order that nobody has entered on, up to the end of its day, or at any time if the park closed that day. */
export function canChangeDate({ status, entered, visitDate, dayClosed }: TicketOrder, today: ParkDate): boolean {
  return status === "paid" && !entered && (visitDate >= today || dayClosed === true);
}
