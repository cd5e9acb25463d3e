import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { clockAtomFor } from "@/atoms/clock-atoms";
import { useContent } from "../content/use-content";

/** Today's date in the park, or on the phone until the first sync brings the park's time zone. */
export function useVisitDate(): ParkDate {
  return useAtomValue(clockAtomFor(useContent()?.parkInfo.timeZone)).date;
}
