import type { ScheduleItem } from "@park/domain/content/content-schema";
import { useTranslation } from "react-i18next";
import { usePlanActions } from "@/hooks/plan/use-plan-actions";
import { useColors } from "@/hooks/use-colors";
import { IconButton } from "../icon-button";

export function StarButton({ item, starred }: { item: ScheduleItem; starred: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { star, remove } = usePlanActions();

  return (
    <IconButton
      role="checkbox"
      label={t("schedule.star", { title: item.title, time: item.start })}
      aria-checked={starred}
      icon={starred ? "star" : "star-outline"}
      color={starred ? colors.tertiary : undefined}
      disabled={item.cancelled && !starred}
      onPress={() => void (starred ? remove(item) : star([item]))}
    />
  );
}
