import { PlanDayScreen } from "@/components/planner/plan-day-screen";
import { t } from "@/i18n/i18n";
import { gestureScreen } from "../on-demand/on-demand";
import { withContent } from "../screen-layouts";

export const dayScreens = {
  PlanDay: {
    screen: PlanDayScreen,
    linking: "plan-my-day",
    options: { title: t("planner.title") },
    layout: withContent,
  },
  Parking: { screen: gestureScreen("ParkingScreen"), linking: "parking", options: { title: t("parking.title") } },
};
