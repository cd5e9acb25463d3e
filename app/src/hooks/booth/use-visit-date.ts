import { toParkMoment } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import moment from "moment";
import { nowAtom } from "@/atoms/clock-atoms";
import { useContent } from "../content/use-content";

/** The park's today, or the phone's until it has learned where the park is. */
export function useVisitDate(): ParkDate {
  const now = useAtomValue(nowAtom);
  const timeZone = useContent()?.parkInfo.timeZone;
  return timeZone ? toParkMoment(now, timeZone).date : moment(now).format("YYYY-MM-DD");
}
