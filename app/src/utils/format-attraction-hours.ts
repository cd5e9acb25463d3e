import type { Attraction } from "@park/domain/content/content-schema";
import { t } from "@/i18n/i18n";
import { formatTimeRange } from "./format-time";

/** A time that is left out is the park's own. */
export function formatAttractionHours({ openTime, closeTime }: Attraction): string {
  if (openTime && closeTime) return formatTimeRange(openTime, closeTime);
  if (openTime) return t("sights.opensAt", { time: openTime });
  return closeTime ? t("sights.closesAt", { time: closeTime }) : t("sights.parkHours");
}
