import type { MeetingShare } from "@park/domain/sharing/share-schema";
import { usePlanActions } from "../plan/use-plan-actions";

/** One meeting per time and place, so that saving it again adds no second reminder. */
export function idOfMeeting({ date, time, lat, lng }: MeetingShare): string {
  return [date, time, lat, lng].join();
}

export function useSaveMeeting() {
  const { addMeeting } = usePlanActions();
  return (meeting: MeetingShare) => {
    const { date, time, note, lat, lng, mapPointId } = meeting;
    const id = idOfMeeting(meeting);
    const addedAt = new Date().toISOString();
    return addMeeting({ id, date, time, note, mapPointId, position: { lat, lng }, reminderId: id, addedAt });
  };
}
