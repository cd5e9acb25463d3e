import { type ParkMoment, toParkMoment } from "@park/domain/time/park-time";
import { type Atom, atom, useAtomValue } from "jotai";
import { nowAtom } from "@/atoms/clock-atoms";
import { useParkContent } from "../content/use-content";

const clocksByZone = new Map<string, Atom<ParkMoment>>();

/** One atom for each time zone, so that the time is worked out once a minute however many components ask. */
export function clockAtomFor(timeZone: string): Atom<ParkMoment> {
  const clock = clocksByZone.get(timeZone) ?? atom((get) => toParkMoment(get(nowAtom), timeZone));
  clocksByZone.set(timeZone, clock);
  return clock;
}

/** The park's date and time, to the minute. Needs content, for the time zone. */
export function useParkNow(): ParkMoment {
  return useAtomValue(clockAtomFor(useParkContent().parkInfo.timeZone));
}
