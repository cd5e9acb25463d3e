import type { ParkDate } from "@park/domain/time/time-schema";
import { useOpenTab } from "../ui/use-open-tab";

export function useOpenMyPlan(): (date: ParkDate) => void {
  const openTab = useOpenTab();
  return (date) => openTab({ screen: "Schedule", params: { date, view: "plan" } });
}
