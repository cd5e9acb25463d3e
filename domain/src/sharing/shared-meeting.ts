import type { Meeting } from "../schedule/plan-schema";
import type { MeetingShare } from "./share-schema";

/** One meeting per time and place, so that saving it again adds no second reminder. */
export function idOfMeeting({ date, time, lat, lng }: MeetingShare): string {
  return [date, time, lat, lng].join();
}

export function toMeeting(share: MeetingShare, addedAt: string): Meeting {
  const { date, time, note, lat, lng, mapPointId } = share;
  const id = idOfMeeting(share);
  return { id, date, time, note, mapPointId, position: { lat, lng }, reminderId: id, addedAt };
}

export function toMeetingShare({ date, time, note, position, mapPointId }: Meeting): MeetingShare {
  return { kind: "meeting", ...position, mapPointId, date, time, note };
}
