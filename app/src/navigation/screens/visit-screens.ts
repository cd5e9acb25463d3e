import { PlanDayScreen } from "@/components/planner/plan-day-screen";
import { SocialScreen } from "@/components/sharing/social-screen";
import { gestureScreen } from "../on-demand/on-demand";
import { withContent } from "../screen-layouts";
import { titled } from "../titled";

/** The screens for what visitors make and share on the day. */
export const visitScreens = {
  PlanDay: {
    screen: PlanDayScreen,
    linking: "plan-my-day",
    options: titled("planner.title"),
    layout: withContent,
  },
  Parking: { screen: gestureScreen("ParkingScreen"), linking: "parking", options: titled("parking.title") },
  Booth: { screen: gestureScreen("BoothScreen"), linking: "booth", options: titled("booth.title") },
  BoothPhotos: {
    screen: gestureScreen("BoothPhotosScreen"),
    linking: "booth/photos",
    options: titled("booth.photos.title"),
  },
  BoothPhoto: {
    screen: gestureScreen("BoothPhotoScreen"),
    linking: "booth/photos/:id",
    options: titled("booth.photos.title"),
  },
  Recap: {
    screen: gestureScreen("RecapScreen"),
    linking: "my-day",
    options: titled("recap.title"),
    layout: withContent,
  },
  Social: { screen: SocialScreen, linking: "social", options: titled("sharing.social.title") },
  Scan: { screen: gestureScreen("ScanScreen"), linking: "scan", options: titled("sharing.scan.title") },
  Shared: { screen: gestureScreen("SharedScreen"), linking: "shared", options: titled("sharing.received.title") },
};
