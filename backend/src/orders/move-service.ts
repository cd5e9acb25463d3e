import { standingLines } from "@park/domain/orders/ticket-rules";
import { toParkMoment } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Offer } from "../content/content-service";
import { ApiError } from "../http/api-error";
import { requireOffer, requireOnSale } from "./order-quote";
import type { OrderStore } from "./order-store";
import type { Order } from "./order-tables";
import { limitsOn } from "./places";

interface Dependencies {
  store: OrderStore;
  currentOffer(): Offer | undefined;
  closedAmong(dates: ParkDate[]): Promise<ParkDate[]>;
  now(): number;
}

interface MoveOptions {
  /** The revision that the buyer was looking at. */
  seenRevision?: number;
  /** Staff may move an unused order whose day has passed. */
  byStaff?: boolean;
}

/** Returns the function that gives an order another date, or throws the reason why not. No money moves. */
export function createMove({ store, currentOffer, closedAmong, now }: Dependencies) {
  async function hasLapsed(date: ParkDate, { parkInfo }: Offer): Promise<boolean> {
    return date < toParkMoment(now(), parkInfo.timeZone).date && (await closedAmong([date])).length === 0;
  }

  return async function move(order: Order, to: ParkDate, options: MoveOptions = {}): Promise<Order> {
    const { status, visitDate, movedRevision } = order;
    // A repeat gets the order, even if it was used or refunded after the move.
    if (visitDate === to && (status === "paid" || movedRevision !== null)) return order;

    if (status !== "paid" || !visitDate) {
      throw new ApiError(409, "not_movable", `This order is ${status}, so it cannot be moved.`);
    }
    if (order.entered) throw new ApiError(409, "order_used", "Somebody has already entered on this order.");
    const { seenRevision = order.revision, byStaff } = options;
    if (movedRevision !== null && movedRevision > seenRevision) {
      throw new ApiError(409, "order_changed", "This order has been moved in the meantime.");
    }
    const offer = requireOffer(currentOffer());
    if (!byStaff && (await hasLapsed(visitDate, offer))) {
      throw new ApiError(409, "not_movable", "This order's day has passed.");
    }
    requireOnSale(standingLines(order.lines), to, offer, now());

    // If a scan, a refund or another move came first, the store moves nothing, and the order is judged again.
    return move(await store.move(order, to, limitsOn(to, offer.capacities)), to, options);
  };
}
