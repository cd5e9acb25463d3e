import type { DeclineBrake } from "./decline-brake";
import type { OrderStore } from "./order-store";
import type { Order } from "./order-tables";
import type { SettlementService } from "./settlement-service";

/** Small enough to stay under the card processor's rate limit. */
const BATCH_SIZE = 10;

interface Dependencies {
  store: OrderStore;
  settlement: SettlementService;
  brake: DeclineBrake;
  authenticationTimeoutMs: number;
  now(): number;
  nextSweep(): Date;
}

/** Returns the job that ends what a crash, an outage or an abandoned 3-D Secure left open. */
export function createSweep({ store, settlement, brake, authenticationTimeoutMs, now, nextSweep }: Dependencies) {
  async function settle(order: Order): Promise<unknown> {
    if (order.refundStatus === "requested") return settlement.refund(order);
    const current = await settlement.refresh(order);
    if (current.status !== "pending" || current.unanswered) return;
    const buyerHasTime = current.nextAction && now() < order.createdAt.getTime() + authenticationTimeoutMs;
    return buyerHasTime ? undefined : settlement.abandon(current);
  }

  return async function sweep(signal?: AbortSignal): Promise<void> {
    const startedAt = new Date(now());
    let batch: Order[];
    do {
      batch = await store.claimDue(startedAt, nextSweep(), BATCH_SIZE);
      await Promise.all(batch.map(settle));
    } while (batch.length > 0 && !signal?.aborted);
    await brake.forgetOld();
  };
}
