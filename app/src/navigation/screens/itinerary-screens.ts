import { PlanDayScreen } from "@/components/itinerary/plan-day-screen";
import { t } from "@/i18n/i18n";
import { withContent } from "../screen-layouts";

export const itineraryScreens = {
  PlanDay: {
    screen: PlanDayScreen,
    linking: "plan-my-day",
    options: { title: t("itinerary.title") },
    layout: withContent,
  },
};
