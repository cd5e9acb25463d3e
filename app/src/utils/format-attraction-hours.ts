import type { Attraction } from "@park/domain/content/content-schema";
import type { Format } from "@park/domain/text/format";
import { t } from "@/i18n/i18n";

/** A missing opening or closing time means that the attraction follows the park's. */
export function formatAttractionHours({ openTime, closeTime }: Attraction, format: Format): string {
  if (openTime && closeTime) return format.timeRange(openTime, closeTime);
  if (openTime) return t("sights.opensAt", { time: format.time(openTime) });
  return closeTime ? t("sights.closesAt", { time: format.time(closeTime) }) : t("sights.parkHours");
}
