import type { ScheduleItem } from "@park/domain/content/content-schema";
import { useTranslation } from "react-i18next";
import { usePlanActions } from "@/hooks/plan/use-plan-actions";
import { usePlanEntries } from "@/hooks/plan/use-plan-entries";
import { useColors } from "@/hooks/use-colors";
import { IconButton } from "../icon-button";
import { SlotCard } from "./slot-card";

export function ScheduleRow({ item }: { item: ScheduleItem }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { star, remove } = usePlanActions();
  const starred = usePlanEntries().find(({ id }) => id === item.id);

  return (
    <SlotCard entry={starred ?? { ...item, status: item.cancelled ? "cancelled" : "on" }}>
      <IconButton
        role="checkbox"
        label={t("schedule.star", { title: item.title, time: item.start })}
        aria-checked={Boolean(starred)}
        icon={starred ? "star" : "star-outline"}
        color={starred && colors.tertiary}
        disabled={item.cancelled && !starred}
        onPress={() => void (starred ? remove(item) : star([item]))}
      />
    </SlotCard>
  );
}
