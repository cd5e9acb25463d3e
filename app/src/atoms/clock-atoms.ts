import { atom } from "jotai";
import { z } from "zod";
import { MINUTE_MS } from "@/constants/timing";
import { watchForeground } from "@/services/lifecycle/lifecycle";
import { storedValue } from "./stored-records";

/** Set while the stand-in's "Try a visit" runs: the app's clock is shifted, and the visitor stands at the entrance. */
export const trialVisitAtom = storedValue({
  name: "trial-visit",
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
});

/** How far the app's clock is ahead of the phone's. */
export const clockOffsetAtom = atom((get) => get(trialVisitAtom)?.offsetMs ?? 0);

const tickAtom = atom(0);
tickAtom.onMount = (setTick) => {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    clearTimeout(timer);
    setTick((count) => count + 1);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const stopWatching = watchForeground(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
};

/** The app's time in epoch milliseconds. It moves once a minute. */
export const nowAtom = atom((get) => {
  get(tickAtom);
  return Math.floor((Date.now() + get(clockOffsetAtom)) / MINUTE_MS) * MINUTE_MS;
});
