import { ParkingScreen } from "@/components/parking/parking-screen";
import { t } from "@/i18n/i18n";

export const parkingScreens = {
  Parking: { screen: ParkingScreen, linking: "parking", options: { title: t("parking.title") } },
};
