import pLimit from "p-limit";
import type { DeclineBrake } from "./decline-brake";
import type { GuessLimit } from "./guess-limit";
import type { OrderStore } from "./order-store";
import type { Order } from "./order-tables";
import type { SettlementService } from "./settlement-service";

/** A batch's requests leave together, so a large one would be a burst at the card processor. */
const BATCH_SIZE = 2;
const LONGEST_WAIT_MS = 60 * 60_000;

interface Dependencies {
  store: OrderStore;
  settlement: SettlementService;
  brake: DeclineBrake;
  guessLimit: GuessLimit;
  authenticationTimeoutMs: number;
  /** How long an order stays open before the sweep first looks at it. */
  firstWaitMs: number;
  now(): number;
  nextSweep(): Date;
  waitForTurn(payments: number): Promise<void>;
}

/** Returns the job that ends what a crash, an outage or an abandoned 3-D Secure left open. */
export function createSweep(dependencies: Dependencies) {
  const { store, settlement, brake, guessLimit, authenticationTimeoutMs, firstWaitMs, now, nextSweep, waitForTurn } =
    dependencies;
  const waits = { firstMs: firstWaitMs, longestMs: LONGEST_WAIT_MS };

  async function settle(order: Order): Promise<unknown> {
    if (order.refundStatus === "requested") return settlement.returnMoney(order);
    const current = await settlement.refresh(order);
    if (current.status !== "pending" || current.unanswered) return;
    const buyerHasTime = current.nextAction && now() < order.createdAt.getTime() + authenticationTimeoutMs;
    // The wait does not grow while the buyer is at the bank, so that the order ends soon after their time does.
    return buyerHasTime ? store.change(current, { sweepAt: nextSweep(), sweeps: 0 }) : settlement.abandon(current);
  }

  async function sweep(signal?: AbortSignal): Promise<void> {
    while (!signal?.aborted) {
      await brake.forgetOld();
      await guessLimit.forgetOld();
      const batch = await store.claimDue(new Date(now()), waits, BATCH_SIZE);
      if (batch.length === 0) return;
      await waitForTurn(batch.length);
      await Promise.all(batch.map(settle));
    }
  }

  // Sweeps on one server take turns, so when one returns, none of the orders that were due is still being settled.
  const oneAtATime = pLimit(1);
  return (signal?: AbortSignal) => oneAtATime(sweep, signal);
}
