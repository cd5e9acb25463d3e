import { SocialScreen } from "@/components/sharing/social-screen";
import { gestureScreen } from "../on-demand/on-demand";
import { titled } from "../titled";

export const sharingScreens = {
  Social: { screen: SocialScreen, linking: "social", options: titled("sharing.social.title") },
  Scan: { screen: gestureScreen("ScanScreen"), linking: "scan", options: titled("sharing.scan.title") },
  Shared: { screen: gestureScreen("SharedScreen"), linking: "shared", options: titled("sharing.received.title") },
};
