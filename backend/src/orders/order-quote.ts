import type { OrderLine, OrderRequest } from "@park/domain/orders/order-schema";
import { priceLines, totalMinor } from "@park/domain/orders/pricing";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import { visitableDays } from "@park/domain/time/opening-hours";
import { toParkMoment } from "@park/domain/time/park-time";
import type { Offer } from "../content/content-service";
import { ApiError } from "../http/api-error";
import type { Order } from "./order-tables";

export type { Offer };

/** Prices a request by what is on offer now, or throws the reason why it cannot be sold. */
export function quoteOrder(request: OrderRequest, { parkInfo, ticketTypes }: Offer, now: number): OrderLine[] {
  const daysOnSale = visitableDays(parkInfo.openDays, toParkMoment(now, parkInfo.timeZone));
  if (!daysOnSale.some(({ date }) => date === request.visitDate)) {
    throw new ApiError(422, "date_closed", `Tickets are not on sale for ${PLAIN_FORMAT.date(request.visitDate)}.`);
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
