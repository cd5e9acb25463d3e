import { listPlanEntries, type PlanEntry } from "@park/domain/schedule/plan-entries";
import { useAtomValue } from "jotai";
import { meetings, planItems } from "@/atoms/schedule-atoms";
import { useContent } from "../content/use-content";

/** The whole plan in time order. Empty before the first sync. */
export function usePlanEntries(): PlanEntry[] {
  const content = useContent();
  const items = useAtomValue(planItems.allAtom);
  const meetingPoints = useAtomValue(meetings.allAtom);
  return content ? listPlanEntries(items, meetingPoints, content) : [];
}
