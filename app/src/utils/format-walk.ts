import type { Beeline } from "@park/domain/geo/whereabouts";
import { walkingMinutes } from "@park/domain/paths/walking-time";
import type { Format } from "@park/domain/text/format";
import { t } from "@/i18n/i18n";

/** "4 min" */
export function formatWalkTime(meters: number, format: Format): string {
  return format.duration(Math.max(1, walkingMinutes(meters)));
}

/** "4 min · 850 ft" */
export function formatWalk(meters: number, format: Format): string {
  return `${formatWalkTime(meters, format)} · ${format.distance(meters)}`;
}

/** "850 ft northeast" */
export function formatBeeline({ meters, compassPoint }: Beeline, format: Format): string {
  return `${format.distance(meters)} ${t(`map.compass.${compassPoint}`)}`;
}
