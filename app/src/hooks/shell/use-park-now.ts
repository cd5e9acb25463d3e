import type { ParkMoment } from "@park/domain/time/park-time";
import { useAtomValue } from "jotai";
import { clockAtomFor } from "@/atoms/clock-atoms";
import { useParkContent } from "../content/use-content";

/** The park's date and time, to the minute. Needs content, for the time zone. */
export function useParkNow(): ParkMoment {
  return useAtomValue(clockAtomFor(useParkContent().parkInfo.timeZone));
}
