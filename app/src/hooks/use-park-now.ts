import { type ParkMoment, toParkMoment } from "@park/domain/time/park-time";
import { useAtomValue } from "jotai";
import { nowAtom } from "@/atoms/clock-atoms";
import { useParkContent } from "./content/use-content";

/** The park's date and time, to the minute. Needs content, for the time zone. */
export function useParkNow(): ParkMoment {
  return toParkMoment(useAtomValue(nowAtom), useParkContent().parkInfo.timeZone);
}
