import type { Beeline } from "@park/domain/geo/whereabouts";
import { walkingMinutes } from "@park/domain/paths/walking-time";
import { t } from "@/i18n/i18n";

/** No finer than a phone can know it: "35 m", "420 m", "1.3 km". */
export function formatDistance(meters: number): string {
  const step = meters < 100 ? 5 : 10;
  const rounded = Math.round(meters / step) * step;
  if (rounded < 1000) return t("map.meters", { meters: rounded });
  return t("map.kilometers", { kilometers: (meters / 1000).toFixed(meters < 10_000 ? 1 : 0) });
}

/** "6 min" */
export function formatWalkTime(meters: number): string {
  return t("common.minutes", { count: Math.max(1, walkingMinutes(meters)) });
}

/** "6 min · 390 m" */
export function formatWalk(meters: number): string {
  return `${formatWalkTime(meters)} · ${formatDistance(meters)}`;
}

/** "390 m northeast" */
export function formatBeeline({ meters, compassPoint }: Beeline): string {
  return `${formatDistance(meters)} ${t(`map.compass.${compassPoint}`)}`;
}
