import type { ParkDate } from "@park/domain/time/time-schema";
import { useContent } from "../content/use-content";

/**
 * The content decides for the days that it lists. It forgets past days, so for those a ticket passes what the backend
 * said of it. A day that nobody has called closed raises no alarm.
 */
export function useIsClosedOn(): (date: ParkDate, saidByBackend?: boolean) => boolean {
  const days = useContent()?.parkInfo.openDays ?? [];
  return (date, saidByBackend = false) => {
    const day = days.find((candidate) => candidate.date === date);
    return day ? !day.open : saidByBackend;
  };
}
