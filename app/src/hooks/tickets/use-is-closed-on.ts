import type { ParkDate } from "@park/domain/time/time-schema";
import { useContent } from "../content/use-content";

/** True only for a day that the park lists as closed: one that the phone knows nothing about raises no alarm. */
export function useIsClosedOn(): (date: ParkDate) => boolean {
  const days = useContent()?.parkInfo.openDays ?? [];
  return (date) => days.some((day) => day.date === date && !day.open);
}
