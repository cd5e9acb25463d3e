import type { TicketType } from "../content/content-schema";
import type { ParkDate } from "../time/time-schema";
import type { OrderLine, RequestedLine } from "./order-schema";

export function ticketTypesOnSale(types: readonly TicketType[], visitDate: ParkDate): TicketType[] {
  return types
    .filter(
      ({ active, validFrom = visitDate, validTo = visitDate }) =>
        active && validFrom <= visitDate && visitDate <= validTo,
    )
    .sort((a, b) => a.order - b.order);
}

/** Prices the wanted tickets in price-list order. `unavailableIds` are those not on sale for that day. */
export function priceLines(
  wanted: readonly RequestedLine[],
  types: readonly TicketType[],
  visitDate: ParkDate,
): { lines: OrderLine[]; unavailableIds: string[] } {
  const quantities = new Map(wanted.filter(({ qty }) => qty > 0).map(({ ticketTypeId, qty }) => [ticketTypeId, qty]));
  const lines = ticketTypesOnSale(types, visitDate).flatMap(({ id, name, priceMinor, entryFrom }) => {
    const qty = quantities.get(id);
    return qty === undefined ? [] : [{ ticketTypeId: id, name, qty, priceMinor, ...(entryFrom && { entryFrom }) }];
  });
  const unavailableIds = [...quantities.keys()].filter((id) => !lines.some((line) => line.ticketTypeId === id));
  return { lines, unavailableIds };
}

export function totalMinor(lines: readonly OrderLine[]): number {
  return lines.reduce((total, line) => total + line.qty * line.priceMinor, 0);
}

/** Not `Intl.NumberFormat`, whose start alone takes most of the time that a tap has to answer. */
export function formatMoney(amountMinor: number): string {
  return `$${(amountMinor / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ",")}`;
}

export function countTickets(lines: readonly { qty: number }[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}
