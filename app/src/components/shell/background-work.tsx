import { useKeepImages } from "@/hooks/content/use-keep-images";
import { useWebUpdates } from "@/hooks/shell/use-web-updates";

/** What the app does by itself, whichever screen is open. A component, so that its state re-renders nothing else. */
export function BackgroundWork() {
  useKeepImages();
  useWebUpdates();
  return null;
}
