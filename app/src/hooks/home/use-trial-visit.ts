import { visitableDays } from "@park/domain/time/opening-hours";
import { toEpochMs, toParkMoment } from "@park/domain/time/park-time";
import { useAtom } from "jotai";
import { trialVisitAtom } from "@/atoms/clock-atoms";
import { MINUTE_MS } from "@/constants/timing";
import { useParkContent } from "../content/use-content";
import { useReportedSave } from "../ui/use-feedback";

export const TRIAL_TIME = "10:30";

/** The stand-in's "Try a visit": the app's clock goes to 10:30 on the next open day. */
export function useTrialVisit() {
  const { openDays, timeZone, payment } = useParkContent().parkInfo;
  const [trial, setTrial] = useAtom(trialVisitAtom);
  const report = useReportedSave();

  function start() {
    const thisMinute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    const [day] = visitableDays(openDays, toParkMoment(thisMinute, timeZone));
    const offsetMs = day ? toEpochMs({ date: day.date, time: TRIAL_TIME }, timeZone) - thisMinute : 0;
    return report(setTrial({ offsetMs }));
  }

  const running = trial !== undefined;
  return { offered: running || payment.processor === "local", running, start, end: () => report(setTrial(undefined)) };
}
