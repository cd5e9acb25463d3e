import type { Logger } from "pino";
import type { ParkDate } from "@park/domain/time/time-schema";
import { findClosedDays } from "../content/closed-days";
import type { Offer } from "../content/content-service";
import type { Database } from "../db/database";
import { waitForBulkTurn } from "../payments/bulk-pace";
import type { CardProcessor } from "../payments/card-processor";
import { createCheckoutService } from "./checkout-service";
import { createDeclineBrake } from "./decline-brake";
import { createGuessLimit } from "./guess-limit";
import { createMove } from "./move-service";
import { createOrderStore } from "./order-store";
import { createSettlementService } from "./settlement-service";
import { createSweep } from "./sweep-service";

/** Longer than a purchase takes when the card processor is slow and has to be asked twice. */
const LONGEST_PURCHASE_MS = 60_000;

export interface OrderSettings {
  processor: CardProcessor;
  /** How long a buyer has to finish 3-D Secure. */
  authenticationTimeoutMs: number;
}

interface Dependencies extends OrderSettings {
  db: Database;
  log: Logger;
  now(): number;
  currentOffer(): Offer | undefined;
  publicUrl(): string;
}

export type OrderServices = ReturnType<typeof createOrderServices>;

export function createOrderServices(dependencies: Dependencies) {
  const { db, now, currentOffer, processor, authenticationTimeoutMs } = dependencies;
  const firstWaitMs = Math.min(LONGEST_PURCHASE_MS, authenticationTimeoutMs);
  const shared = {
    ...dependencies,
    store: createOrderStore(db),
    brake: createDeclineBrake(db, now),
    guessLimit: createGuessLimit(db, now),
    closedAmong: (dates: ParkDate[]) => findClosedDays(db, currentOffer()?.parkInfo.openDays ?? [], dates),
    nextSweep: () => new Date(now() + firstWaitMs),
  };
  const settlement = createSettlementService(shared);
  return {
    store: shared.store,
    processor,
    settlement,
    guessLimit: shared.guessLimit,
    closedAmong: shared.closedAmong,
    move: createMove(shared),
    checkout: createCheckoutService({ ...shared, settlement, minimumMinor: processor.minimumMinor }),
    sweep: createSweep({
      ...shared,
      settlement,
      firstWaitMs,
      waitForTurn: (payments) => waitForBulkTurn(db, payments),
    }),
    sweepIntervalMs: firstWaitMs / 4,
  };
}
