import { SocialScreen } from "@/components/sharing/social-screen";
import { t } from "@/i18n/i18n";
import { gestureScreen } from "../on-demand/on-demand";

export const sharingScreens = {
  Social: { screen: SocialScreen, linking: "social", options: { title: t("sharing.social.title") } },
  Scan: { screen: gestureScreen("ScanScreen"), linking: "scan", options: { title: t("sharing.scan.title") } },
  Shared: { screen: gestureScreen("SharedScreen"), linking: "shared", options: { title: t("sharing.received.title") } },
};
