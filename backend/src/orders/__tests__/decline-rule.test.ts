import { describe, expect, it } from "vitest";
import { createDice } from "../../../../bench/faults/dice";
import { type Decline, MEMORY_MS, mustPause } from "../decline-rule";

const EVERY_MS = 3_000;
const HOUR = 3_600_000 / EVERY_MS;

/** One address that tries 20 cards a minute. */
function createAddress() {
  let declines: Decline[] = [];
  let now = 0;
  return function tryCard(isDeclined: boolean): "paused" | "declined" | "paid" {
    now += EVERY_MS;
    if (mustPause(declines, now)) return "paused";
    const latest = declines.at(-1);
    if (!isDeclined && latest) latest.paymentsAfter++;
    if (!isDeclined) return "paid";
    declines = [
      ...declines.filter(({ at }) => now - at.getTime() < MEMORY_MS),
      { at: new Date(now), paymentsAfter: 0 },
    ];
    return "declined";
  };
}

function honestHours(tryCard: ReturnType<typeof createAddress>, hours: number, percentDeclined: number) {
  const dice = createDice(`${percentDeclined}%`);
  return Array.from({ length: hours * HOUR }, () => tryCard(dice.below(100) < percentDeclined));
}

function declinesBeforePause(tryCard: ReturnType<typeof createAddress>, paymentsBetween = 0) {
  const outcomes = Array.from({ length: HOUR }, (_, index) => tryCard(index % (paymentsBetween + 1) === 0));
  expect(outcomes).toContain("paused");
  return outcomes.slice(0, outcomes.indexOf("paused")).filter((outcome) => outcome === "declined").length;
}

describe("at 20 purchases a minute from one address", () => {
  it.each([5, 10, 15])("nobody is paused in 40 hours with %i in 100 declined", (percent) => {
    const outcomes = honestHours(createAddress(), 40, percent);
    expect(outcomes.filter((outcome) => outcome === "declined").length / outcomes.length).toBeCloseTo(percent / 100);
    expect(outcomes).not.toContain("paused");
  });

  it("a run of declines is stopped after the tenth", () => {
    expect(declinesBeforePause(createAddress())).toBe(10);
  });

  it.each([0, 5, 15])("a run is stopped as soon after a long history with %i in 100 declined", (percent) => {
    const tryCard = createAddress();
    honestHours(tryCard, 5, percent);
    expect(declinesBeforePause(tryCard)).toBeLessThanOrEqual(10);
  });

  it("a run that goes on gets two cards a minute", () => {
    const tryCard = createAddress();
    declinesBeforePause(tryCard);
    expect(Array.from({ length: HOUR }, () => tryCard(true)).filter((outcome) => outcome !== "paused")).toHaveLength(
      120,
    );
  });

  it("declines that take turns with payments are stopped too", () => {
    expect(declinesBeforePause(createAddress(), 1)).toBe(45);
  });
});

it("ignores declines that are too old, or that a clock set back has left in the future", () => {
  const tenAt = (at: number) => Array.from({ length: 10 }, () => ({ at: new Date(at), paymentsAfter: 0 }));
  expect(mustPause(tenAt(1), 1)).toBe(true);
  expect(mustPause(tenAt(1), 0)).toBe(false);
  expect(mustPause([...tenAt(0), { at: new Date(MEMORY_MS), paymentsAfter: 0 }], MEMORY_MS)).toBe(false);
});
