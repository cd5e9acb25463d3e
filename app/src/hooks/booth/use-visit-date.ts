import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { clockAtomFor } from "@/atoms/clock-atoms";
import { useContent } from "../content/use-content";

/** The park's today, or the phone's until it has learned where the park is. */
export function useVisitDate(): ParkDate {
  return useAtomValue(clockAtomFor(useContent()?.parkInfo.timeZone)).date;
}
