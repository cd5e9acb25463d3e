import type { Itinerary, Stop } from "@park/domain/planner/itinerary-schema";
import { setExtraMinutes, setStopStatus } from "@park/domain/planner/progress";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useSetAtom } from "jotai";
import { itineraries } from "@/atoms/planner-atoms";
import { feelSelection } from "@/services/screen/haptics";
import { useReportedSave } from "../ui/use-feedback";
import { useOpenTab } from "../ui/use-open-tab";

export function useStopActions(date: ParkDate, stop: Stop) {
  const update = useSetAtom(itineraries.updateAtom);
  const reportSave = useReportedSave();
  const openTab = useOpenTab();
  const target = stop.kind === "meeting" ? { meeting: stop.id } : stop.placeId && { walkTo: stop.placeId };

  function change(edit: (itinerary: Itinerary) => Itinerary) {
    feelSelection();
    return reportSave(update(date, edit));
  }

  return {
    setStatus: (status: Stop["status"]) => change((itinerary) => setStopStatus(itinerary, stop.id, status)),
    setExtraMinutes: (minutes: number) => change((itinerary) => setExtraMinutes(itinerary, stop.id, minutes)),
    /** Absent for a stop that names no place. */
    walkThere: target ? () => openTab({ screen: "Map", params: target }) : undefined,
  };
}
