import { useTranslation } from "react-i18next";
import { openAppSettings } from "@/services/links/external-links";
import { addToGallery } from "@/services/photos/gallery";
import { useContent } from "../content/use-content";
import { useShare } from "../sharing/use-share";
import { useSnackbar } from "../ui/use-feedback";

/** Saves a finished picture to the gallery, or shares it. */
export function usePictureOutlets() {
  const { t } = useTranslation();
  const share = useShare();
  const showSnackbar = useSnackbar();
  const park = useContent()?.parkInfo.name;
  const settingsAction = openAppSettings && { label: t("common.openSettings"), onPress: openAppSettings };

  return {
    settingsAction,
    sharePhoto: (uri: string) =>
      share.fileWithLink(
        { uri, name: "photo-booth.jpg", mimeType: "image/jpeg" },
        { text: park ? t("booth.shareText", { park }) : t("booth.shareTextNoPark"), path: "/booth" },
      ),
    async sendToGallery(uri: string) {
      const outcome = await addToGallery(uri);
      showSnackbar(t(`booth.gallery.${outcome}`), outcome === "denied" ? settingsAction : undefined);
    },
  };
}
