import type { ScheduleItem } from "@park/domain/content/content-schema";
import type { PlanEntry } from "@park/domain/schedule/plan-entries";
import type { ParkMoment } from "@park/domain/time/park-time";
import { memo, type ReactElement } from "react";
import { usePlanActions } from "@/hooks/schedule/use-plan-actions";
import { usePlanEntries } from "@/hooks/schedule/use-plan-entries";
import { useColors } from "@/hooks/ui/use-colors";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { t } from "@/i18n/i18n";
import { IconButton } from "../ui/icon-button";
import { SlotCard } from "./slot-card";

interface Props {
  item: ScheduleItem;
  /** Passed only to starred rows, so that a change to the plan does not redraw the other rows. */
  plan: PlanEntry[] | undefined;
  now: ParkMoment;
  onOpen: (entry: PlanEntry) => void;
  onToggle: (item: ScheduleItem, starred: boolean) => void;
}

// Needs `memo`, because the list creates its rows in a callback, which React Compiler does not cache.
const ScheduleRow = memo(function ScheduleRow({ item, plan, now, onOpen, onToggle }: Props) {
  const format = useFormat();
  const colors = useColors();
  const listed: PlanEntry = { ...item, status: item.cancelled ? "cancelled" : "on" };
  const starred = plan !== undefined;

  return (
    <SlotCard entry={plan?.find(({ id }) => id === item.id) ?? listed} plan={plan} now={now} onOpen={onOpen}>
      <IconButton
        role="checkbox"
        label={t("schedule.star", { title: item.title, time: format.time(item.start) })}
        aria-checked={starred}
        icon={starred ? "star" : "star-outline"}
        color={starred ? colors.tertiary : undefined}
        disabled={item.cancelled && !starred}
        onPress={() => onToggle(item, starred)}
      />
    </SlotCard>
  );
});

/** Draws schedule items with their stars. What the rows have in common is read once, here. */
export function useScheduleRows(onOpen: Props["onOpen"]): (item: ScheduleItem) => ReactElement {
  const plan = usePlanEntries();
  const now = useParkNow();
  const { star, remove } = usePlanActions();
  const toggle = (item: ScheduleItem, starred: boolean) => void (starred ? remove(item) : star([item]));

  return function renderRow(item) {
    const itsPlan = plan.some(({ id }) => id === item.id) ? plan : undefined;
    return <ScheduleRow key={item.id} item={item} plan={itsPlan} now={now} onOpen={onOpen} onToggle={toggle} />;
  };
}
