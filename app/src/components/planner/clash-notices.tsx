import type { Omission } from "@park/domain/planner/itinerary-schema";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/ui/use-format";
import { Notice } from "../ui/notice";

/** Names each starred item that was left out for a clash. Beneath the timeline it would be easy to miss. */
export function ClashNotices({ leftOut }: { leftOut: Omission[] }) {
  const { t } = useTranslation();
  const format = useFormat();

  return leftOut.map((omission) => {
    if (omission.reason !== "clash" || omission.want.kind !== "appointment") return null;
    const { want, rival, walkMinutes, gapMinutes } = omission;
    const values = { rival, walk: format.duration(walkMinutes), gap: format.duration(Math.abs(gapMinutes)) };
    return (
      <Notice
        key={want.id}
        announced
        tone="accent"
        icon="star-off-outline"
        title={t("planner.alerts.clashTitle", { name: want.name, rival })}
        text={t(gapMinutes < 0 ? "planner.alerts.clashOverlap" : "planner.alerts.clashGap", values)}
      />
    );
  });
}
