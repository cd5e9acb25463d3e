import { toDeviceMoment, toParkMoment } from "@park/domain/time/park-time";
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

/** Changes once a minute, and whenever the app comes back to the front. */
export const tickAtom = atom(0);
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

/** Creates one atom for each time zone and reuses it, so that its value is worked out once. */
export function oncePerZone<ZoneAtom>(create: (timeZone: string | undefined) => ZoneAtom) {
  const atoms = new Map<string | undefined, ZoneAtom>();
  return (timeZone: string | undefined): ZoneAtom => {
    const zoneAtom = atoms.get(timeZone) ?? create(timeZone);
    atoms.set(timeZone, zoneAtom);
    return zoneAtom;
  };
}

/** The date and time in a time zone, or on this phone's own clock when there is none. */
export const clockAtomFor = oncePerZone((timeZone) =>
  atom((get) => (timeZone ? toParkMoment(get(nowAtom), timeZone) : toDeviceMoment(get(nowAtom)))),
);
