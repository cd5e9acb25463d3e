import { PlanDayScreen } from "@/components/planner/plan-day-screen";
import { gestureScreen } from "../on-demand/on-demand";
import { withContent } from "../screen-layouts";
import { titled } from "../titled";

export const dayScreens = {
  PlanDay: {
    screen: PlanDayScreen,
    linking: "plan-my-day",
    options: titled("planner.title"),
    layout: withContent,
  },
  Parking: { screen: gestureScreen("ParkingScreen"), linking: "parking", options: titled("parking.title") },
};
