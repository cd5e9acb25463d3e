import type { Omission, Stop } from "@park/domain/planner/itinerary-schema";
import type { Walk } from "@park/domain/planner/timeline";
import { t } from "@/i18n/i18n";
import { formatDistance } from "./format-walk";

/** "25 min", "2 h" or "1 h 5 min". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return t("common.minutes", { count: minutes });
  return minutes === 0 ? t("planner.hours", { hours }) : t("planner.hoursAndMinutes", { hours, minutes });
}

/** At the itinerary's own pace, which need not be the map's. */
export function formatLeg({ minutes, meters }: Walk): string {
  return t("planner.timeline.walk", { time: formatMinutes(minutes), distance: formatDistance(meters) });
}

export function stopTitle({ kind, title }: Stop): string {
  return kind === "lunch" ? t("planner.lunch") : title;
}

export function omissionTitle({ want }: Omission): string {
  return want.kind === "lunch" ? t("planner.lunch") : want.name;
}

export function omissionReason(omission: Omission, stepFree: boolean): string {
  if (omission.reason === "clash") return t("planner.reasons.clash", { rival: omission.rival });
  return t(`planner.reasons.${omission.reason === "noRoute" && stepFree ? "noStepFreeRoute" : omission.reason}`);
}
