import type { OrderLine, OrderRequest, RequestedLine } from "@park/domain/orders/order-schema";
import { priceLines, totalMinor } from "@park/domain/orders/pricing";
import { findUnaccompanied } from "@park/domain/orders/ticket-rules";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import { visitableDays } from "@park/domain/time/opening-hours";
import { toParkMoment } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Offer } from "../content/content-service";
import { ApiError } from "../http/api-error";
import type { Order } from "./order-tables";

export function requireOffer(offer: Offer | undefined): Offer {
  if (!offer) throw new ApiError(422, "date_closed", "The park has not published any open days.");
  return offer;
}

export const daysOnSale = ({ parkInfo }: Offer, now: number) =>
  visitableDays(parkInfo.openDays, toParkMoment(now, parkInfo.timeZone));

/** Prices these tickets by what is on offer now, or throws the reason why they are not on sale for that day. */
export function requireOnSale(wanted: RequestedLine[], date: ParkDate, offer: Offer, now: number): OrderLine[] {
  if (!daysOnSale(offer, now).some((day) => day.date === date)) {
    throw new ApiError(422, "date_closed", `Tickets are not on sale for ${PLAIN_FORMAT.date(date)}.`);
  }
  const { lines, unavailableIds } = priceLines(wanted, offer.ticketTypes, date);
  if (unavailableIds.length > 0) {
    throw new ApiError(422, "ticket_unavailable", `Not on sale for that day: ${unavailableIds.join(", ")}.`);
  }
  return lines;
}

/** Prices a request, or throws the reason why it cannot be sold. */
export function quoteOrder(request: OrderRequest, offer: Offer, now: number): OrderLine[] {
  const { ticketTypes } = offer;
  const lines = requireOnSale(request.lines, request.visitDate, offer, now);
  const [alone] = findUnaccompanied(lines, ticketTypes);
  if (alone) {
    const needed = ticketTypes.filter(({ id }) => alone.requires?.includes(id)).map(({ name }) => name);
    throw new ApiError(422, "ticket_requires", `${alone.name} is sold only together with ${needed.join(" or ")}.`);
  }
  if (totalMinor(lines) !== request.expectedTotalMinor) {
    throw new ApiError(409, "price_changed", "Prices changed, please review", { ticketTypes });
  }
  return lines;
}

/** Compares with the order as it was bought, whatever was moved or refunded since. */
export function isSamePurchase(order: Order, request: OrderRequest): boolean {
  const wanted = request.lines.filter(({ qty }) => qty > 0);
  return (
    (order.firstVisitDate ?? order.visitDate) === request.visitDate &&
    order.totalMinor === request.expectedTotalMinor &&
    order.lines.length === wanted.length &&
    wanted.every(({ ticketTypeId, qty }) =>
      order.lines.some((line) => line.ticketTypeId === ticketTypeId && line.qty === qty),
    )
  );
}
