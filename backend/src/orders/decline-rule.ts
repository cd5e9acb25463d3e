/** A decline is remembered for this long. */
export const MEMORY_MS = 10 * 60_000;
const PAUSE_MS = 30_000;

/** A smaller payment makes up for no decline, or someone who tries stolen cards could hide them for a few cents. */
export const SMALLEST_COUNTED_PAYMENT_MINOR = 500;

/**
 * Each decline adds one to a count, and later payments take it down again, never below zero, so a good history buys no
 * allowance. The first limit stops a run of declines. The second stops declines that are hidden among payments.
 */
const LIMITS = [
  { declines: 10, paymentsToMakeUpForOne: 1 },
  { declines: 30, paymentsToMakeUpForOne: 3 },
];

export interface Decline {
  at: Date;
  /** Payments from the same address between this decline and its next. */
  paymentsAfter: number;
}

/** Whether an address with these declines, oldest first, must wait before it tries another card. */
export function mustPause(declines: readonly Decline[], now: number): boolean {
  // A demo's clock can be set back, which leaves declines in its future.
  const recent = declines.filter(({ at }) => now - MEMORY_MS < at.getTime() && at.getTime() <= now);
  if (!recent.some(({ at }) => now - at.getTime() < PAUSE_MS)) return false;

  return LIMITS.some((limit) => {
    let count = 0;
    for (const { paymentsAfter } of recent) {
      count = Math.max(0, count + 1 - paymentsAfter / limit.paymentsToMakeUpForOne);
    }
    return count >= limit.declines;
  });
}
