import type { ScheduleItem } from "@park/domain/content/content-schema";
import type { MeetingShare } from "@park/domain/sharing/share-schema";
import { toMeeting } from "@park/domain/sharing/shared-meeting";
import { usePlanActions } from "../schedule/use-plan-actions";

/** Puts meetings in the plan, with any items that were shared along with them. */
export function useSaveMeetings() {
  const { star } = usePlanActions();
  return (shared: MeetingShare[], items: ScheduleItem[] = []) => {
    const addedAt = new Date().toISOString();
    const meetings = shared.map((meeting) => toMeeting(meeting, addedAt));
    return star(items, meetings);
  };
}
