import type { Omission, Stop } from "@park/domain/planner/itinerary-schema";
import type { Walk } from "@park/domain/planner/timeline";
import type { Format } from "@park/domain/text/format";
import { t } from "@/i18n/i18n";

/** Uses the minutes of the itinerary's own pace, which may differ from the map's walking speed. */
export function formatLeg({ minutes, meters }: Walk, format: Format): string {
  return t("planner.timeline.walk", { time: format.duration(minutes), distance: format.distance(meters) });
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
