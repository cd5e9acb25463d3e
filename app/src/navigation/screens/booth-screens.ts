import { t } from "@/i18n/i18n";
import { gestureScreen } from "../on-demand/on-demand";
import { withContent } from "../screen-layouts";

export const boothScreens = {
  Booth: { screen: gestureScreen("BoothScreen"), linking: "booth", options: { title: t("booth.title") } },
  BoothPhotos: {
    screen: gestureScreen("BoothPhotosScreen"),
    linking: "booth/photos",
    options: { title: t("booth.photos.title") },
  },
  BoothPhoto: {
    screen: gestureScreen("BoothPhotoScreen"),
    linking: "booth/photos/:id",
    options: { title: t("booth.photos.title") },
  },
  Recap: {
    screen: gestureScreen("RecapScreen"),
    linking: "my-day",
    options: { title: t("recap.title") },
    layout: withContent,
  },
};
