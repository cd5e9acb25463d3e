import { findById } from "@park/domain/content/content-lookup";
import type { ParkContent } from "@park/domain/content/sync-schema";
import type { PlanEntry } from "@park/domain/plan/plan-entries";
import { t } from "@/i18n/i18n";

export function entryTitle({ title }: Pick<PlanEntry, "title">): string {
  return title || t("schedule.types.meeting");
}

export function entryPlace({ mapPointId }: Pick<PlanEntry, "mapPointId">, content: ParkContent): string | undefined {
  return findById(content.mapPoints, mapPointId)?.name;
}
