import type { ParkContent } from "@park/domain/content/sync-schema";
import type { OrderLine, OrderRequest } from "@park/domain/orders/order-schema";
import { priceLines, totalMinor } from "@park/domain/orders/pricing";
import { visitableDays } from "@park/domain/time/opening-hours";
import { toParkMoment } from "@park/domain/time/park-time";
import { ApiError } from "../http/api-error";
import type { Order } from "./order-tables";

export type Offer = Pick<ParkContent, "parkInfo" | "ticketTypes">;

const lastWorkedOut = new WeakMap<Offer["parkInfo"], { minute: number; dates: Set<string> }>();

/** Worked out once a minute, since reading the park's clock would be a tenth of each purchase's work. */
function datesOnSale(parkInfo: Offer["parkInfo"], now: number): Set<string> {
  const minute = Math.floor(now / 60_000);
  const last = lastWorkedOut.get(parkInfo);
  if (last?.minute === minute) return last.dates;
  const days = visitableDays(parkInfo.openDays, toParkMoment(now, parkInfo.timeZone));
  const dates = new Set(days.map(({ date }) => date));
  lastWorkedOut.set(parkInfo, { minute, dates });
  return dates;
}

/** Prices a request by what is on offer now, or throws the reason why it cannot be sold. */
export function quoteOrder(request: OrderRequest, { parkInfo, ticketTypes }: Offer, now: number): OrderLine[] {
  if (!datesOnSale(parkInfo, now).has(request.visitDate)) {
    throw new ApiError(422, "date_closed", `Tickets are not on sale for ${request.visitDate}.`);
  }
  const { lines, unavailableIds } = priceLines(request.lines, ticketTypes, request.visitDate);
  if (unavailableIds.length > 0) {
    throw new ApiError(422, "ticket_unavailable", `Not on sale for that day: ${unavailableIds.join(", ")}.`);
  }
  if (totalMinor(lines) !== request.expectedTotalMinor) {
    throw new ApiError(409, "price_changed", "Prices changed, please review", { ticketTypes });
  }
  return lines;
}

export function isSamePurchase(order: Order, request: OrderRequest): boolean {
  const wanted = request.lines.filter(({ qty }) => qty > 0);
  return (
    order.visitDate === request.visitDate &&
    order.totalMinor === request.expectedTotalMinor &&
    order.lines.length === wanted.length &&
    wanted.every(({ ticketTypeId, qty }) =>
      order.lines.some((line) => line.ticketTypeId === ticketTypeId && line.qty === qty),
    )
  );
}
