import { scheduleOn } from "@park/domain/content/content-lookup";
import type { ScheduleItem } from "@park/domain/content/content-schema";
import { useParkNow } from "../use-park-now";
import { useParkContent } from "./use-content";

/** Today's performances of a show, cancelled ones included. */
export function useShowTimes(showId: string): ScheduleItem[] {
  return scheduleOn(useParkContent().schedule, useParkNow().date).filter((item) => item.showId === showId);
}
