import { useKeepContent } from "@/hooks/content/use-content-cache";
import { useKeepImages } from "@/hooks/content/use-keep-images";
import { useVisitDaySync } from "@/hooks/content/use-visit-day-sync";
import { useReminders } from "@/hooks/schedule/use-reminders";
import { useOfflineCopy, useWebUpdates } from "@/hooks/shell/use-offline-copy";
import { useOpenOrderRechecks } from "@/hooks/tickets/use-order-rechecks";

/** What the app does by itself, whichever screen is open. A component, so that its state re-renders nothing else. */
export function BackgroundWork() {
  useKeepContent();
  useKeepImages();
  useVisitDaySync();
  useOpenOrderRechecks();
  useReminders();
  useOfflineCopy();
  useWebUpdates();
  return null;
}
