import { gestureScreen } from "../on-demand/on-demand";
import { withContent } from "../screen-layouts";
import { titled } from "../titled";

export const boothScreens = {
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
};
