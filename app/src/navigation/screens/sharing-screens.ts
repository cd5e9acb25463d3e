import { SocialScreen } from "@/components/sharing/social-screen";
import { ScanScreen } from "@/components/sharing/scan-screen";
import { SharedScreen } from "@/components/sharing/shared-screen";
import { t } from "@/i18n/i18n";

export const sharingScreens = {
  Social: { screen: SocialScreen, linking: "social", options: { title: t("sharing.social.title") } },
  Scan: { screen: ScanScreen, linking: "scan", options: { title: t("sharing.scan.title") } },
  Shared: { screen: SharedScreen, linking: "shared", options: { title: t("sharing.received.title") } },
};
