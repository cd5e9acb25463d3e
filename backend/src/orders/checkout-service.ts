import type { OrderRequest } from "@park/domain/orders/order-schema";
import { formatMoney } from "@park/domain/orders/pricing";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import type { Offer } from "../content/content-service";
import { ApiError } from "../http/api-error";
import type { Sale } from "../payments/card-processor";
import { withUnicodeDomain } from "../people/email-domains";
import type { DeclineBrake } from "./decline-brake";
import { createKeyedQueue } from "./keyed-queue";
import { isSamePurchase, quoteOrder, requireOffer } from "./order-quote";
import type { OrderDraft, OrderStore } from "./order-store";
import type { Order } from "./order-tables";
import { asFailed, asPaid } from "./order-transitions";
import { limitsOn } from "./places";
import type { SettledOrder, SettlementService } from "./settlement-service";

interface Dependencies {
  store: OrderStore;
  settlement: SettlementService;
  brake: DeclineBrake;
  currentOffer(): Offer | undefined;
  publicUrl(): string;
  minimumMinor: number;
  now(): number;
  nextSweep(): Date;
}

export function createCheckoutService(dependencies: Dependencies) {
  const { store, settlement, brake, currentOffer, publicUrl, minimumMinor, now, nextSweep } = dependencies;
  // A double tap waits here for the first tap, so that it gets the result and not "pending". It is safe without this.
  const enqueue = createKeyedQueue();

  async function draftOrder(request: OrderRequest, address: string): Promise<OrderDraft> {
    const offer = requireOffer(currentOffer());
    const { id, visitDate, buyer, expectedTotalMinor: totalMinor } = request;
    const lines = quoteOrder(request, offer, now());
    const createdAt = new Date(now());
    const buyerEmail = withUnicodeDomain(buyer.email);
    const limits = limitsOn(visitDate, offer.capacities);
    const draft = { id, visitDate, lines, limits, totalMinor, buyerName: buyer.name, buyerEmail, createdAt };
    if (totalMinor === 0) return { ...draft, ...asPaid() };

    if (!request.paymentToken) throw new ApiError(400, "invalid", "This order needs a paymentToken.");
    if (totalMinor < minimumMinor) {
      throw new ApiError(400, "invalid", `Card payments start at ${formatMoney(minimumMinor)}.`);
    }
    await brake.check(address);
    return { status: "pending", sweepAt: nextSweep(), ...draft };
  }

  async function findOrCreate(request: OrderRequest, address: string) {
    try {
      return await store.insert(await draftOrder(request, address));
    } catch (refusal) {
      // An order that was taken earlier stands, whatever has changed since.
      const order = refusal instanceof ApiError && (await store.find(request.id));
      if (!order) throw refusal;
      return { order, created: false };
    }
  }

  function describeSale({ orderNumber, totalMinor, buyerEmail }: Order, { visitDate }: OrderRequest): Sale {
    const day = PLAIN_FORMAT.date(visitDate);
    const description =
      `${currentOffer()?.parkInfo.name ?? "Park"} tickets for ${day}, order ${orderNumber}. ` +
      `To get them on any phone, enter this number under "Find my tickets": ${publicUrl()}/my-tickets/find`;
    return { orderNumber, amountMinor: totalMinor, description, visitDate, receiptEmail: buyerEmail };
  }

  return {
    place: (request: OrderRequest, address: string): Promise<{ order: SettledOrder; created: boolean }> =>
      enqueue(request.id, async () => {
        const { order, created } = await findOrCreate(request, address);
        const cancelledBeforeArrival = order.visitDate === null;
        if (!cancelledBeforeArrival && !isSamePurchase(order, request)) {
          throw new ApiError(409, "order_conflict", "This id belongs to another purchase.");
        }
        if (order.status !== "pending" || !request.paymentToken) return { order, created };

        const card = { token: request.paymentToken, returnUrl: request.returnUrl };
        const settled = await settlement.collect(order, describeSale(order, request), card);
        const declined = settled.status === "failed" && settled.failureReason !== "cancelled";
        if (declined) await brake.countDecline(address, order.id);
        else if (created && settled.status === "paid") await brake.countPayment(address, order.totalMinor);
        return { order: settled, created };
      }),

    async find(id: string): Promise<SettledOrder | undefined> {
      const order = await store.find(id);
      return order?.status === "pending" ? settlement.refresh(order) : order;
    },

    /** Ends a pending order. An id that has not arrived is stored as failed, so that a late request cannot charge. */
    cancel: (id: string): Promise<SettledOrder> =>
      enqueue(id, async () => {
        const blank = { id, lines: [], totalMinor: 0, buyerName: "", buyerEmail: "", createdAt: new Date(now()) };
        const { order } = await store.insert({ ...blank, ...asFailed("cancelled") });
        return order.status === "pending" ? settlement.abandon(order) : order;
      }),
  };
}
