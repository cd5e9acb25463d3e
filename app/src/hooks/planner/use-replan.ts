import type { OpenDay } from "@park/domain/time/opening-hours";
import { listUntickedPast, setStopStatus } from "@park/domain/planner/progress";
import { toMinutesOfDay } from "@park/domain/time/park-time";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { itineraries } from "@/atoms/planner-atoms";
import { stopTitle } from "@/utils/planner-text";
import { useAsk, useReportedSave, useSnackbar } from "../ui/use-feedback";
import { useParkNow } from "../shell/use-park-now";
import { useItinerary } from "./use-itinerary";
import { usePlanDay } from "./use-plan-day";

export function useReplan(day: OpenDay) {
  const { t } = useTranslation();
  const now = useParkNow();
  const ask = useAsk();
  const showSnackbar = useSnackbar();
  const reportSave = useReportedSave();
  const update = useSetAtom(itineraries.updateAtom);
  const itinerary = useItinerary(day.date);
  const { options, planning, plan } = usePlanDay(day);

  /**
   * Asks whether the past stops were made. With none ticked off, the visitor may have kept to the plan or come late.
   */
  async function askAboutPastStops(): Promise<boolean> {
    const past = itinerary && day.date === now.date ? listUntickedPast(itinerary, toMinutesOfDay(now.time)) : [];
    if (past.length === 0) return true;
    const answer = await ask({
      title: t("planner.pastStops.title", { count: past.length }),
      message: past.map(stopTitle).join(", "),
      confirmLabel: t("planner.pastStops.yes"),
      cancelLabel: t("planner.pastStops.no"),
    });
    if (answer === "dismissed") return false;
    if (answer === "cancelled") return true;
    return reportSave(
      update(day.date, (stored) => past.reduce((all, { id }) => setStopStatus(all, id, "done"), stored)),
    );
  }

  async function replan() {
    if ((await askAboutPastStops()) && (await plan({ options }))) showSnackbar(t("planner.day.replanned"));
  }
  return { planning, replan };
}
