import { t } from "@/i18n/i18n";
import { gestureScreen } from "../on-demand/on-demand";

export const parkingScreens = {
  Parking: { screen: gestureScreen("ParkingScreen"), linking: "parking", options: { title: t("parking.title") } },
};
