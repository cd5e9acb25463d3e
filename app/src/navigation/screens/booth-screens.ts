import { BoothScreen } from "@/components/booth/booth-screen";
import { BoothPhotoScreen } from "@/components/booth/photos/booth-photo-screen";
import { BoothPhotosScreen } from "@/components/booth/photos/booth-photos-screen";
import { RecapScreen } from "@/components/recap/recap-screen";
import { t } from "@/i18n/i18n";
import { withContent } from "../screen-layouts";

export const boothScreens = {
  Booth: { screen: BoothScreen, linking: "booth", options: { title: t("booth.title") } },
  BoothPhotos: { screen: BoothPhotosScreen, linking: "booth/photos", options: { title: t("booth.photos.title") } },
  BoothPhoto: { screen: BoothPhotoScreen, linking: "booth/photos/:id", options: { title: t("booth.photos.title") } },
  Recap: { screen: RecapScreen, linking: "my-day", options: { title: t("recap.title") }, layout: withContent },
};
