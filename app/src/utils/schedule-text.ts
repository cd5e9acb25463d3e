import { findById } from "@park/domain/content/content-lookup";
import type { ParkContent } from "@park/domain/content/sync-schema";
import type { PlanEntry } from "@park/domain/schedule/plan-entries";
import { t } from "@/i18n/i18n";

export function entryTitle({ title }: Pick<PlanEntry, "title">): string {
  return title || t("schedule.types.meeting");
}

export function entryPlace({ mapPointId }: Pick<PlanEntry, "mapPointId">, content: ParkContent): string | undefined {
  return findById(content.mapPoints, mapPointId)?.name;
}

/** The show's picture, or else that of the place. */
export function entryImage(
  { showId, mapPointId }: Pick<PlanEntry, "showId" | "mapPointId">,
  content: ParkContent,
): string | undefined {
  return findById(content.shows, showId)?.imageUrl ?? findById(content.mapPoints, mapPointId)?.imageUrl;
}
