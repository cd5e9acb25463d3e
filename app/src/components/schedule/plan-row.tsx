import type { PlanEntry } from "@park/domain/schedule/plan-entries";
import { reminderTime } from "@park/domain/schedule/reminder-times";
import type { ParkMoment } from "@park/domain/time/park-time";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { nowAtom } from "@/atoms/clock-atoms";
import { canNotifyAtom } from "@/atoms/schedule-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { useOpenEntry } from "@/hooks/schedule/use-open-entry";
import { usePlanActions } from "@/hooks/schedule/use-plan-actions";
import { useColors } from "@/hooks/ui/use-colors";
import { entryTitle } from "@/utils/schedule-text";
import { IconButton } from "../ui/icon-button";
import { SlotCard } from "./slot-card";

export function PlanRow({ entry, plan, now }: { entry: PlanEntry; plan: PlanEntry[]; now: ParkMoment }) {
  const { t } = useTranslation();
  const colors = useColors();
  const openEntry = useOpenEntry();
  const { removeWithUndo, toggleReminder } = usePlanActions();
  const isAhead = reminderTime(entry, useParkContent().parkInfo.timeZone) > useAtomValue(nowAtom);
  const reminds = useAtomValue(canNotifyAtom) === true && entry.reminderId !== undefined;
  const title = entryTitle(entry);

  return (
    <SlotCard entry={entry} plan={plan} now={now} onOpen={openEntry}>
      {isAhead && entry.status === "on" && (
        <IconButton
          role="switch"
          label={t("schedule.remind", { title })}
          aria-checked={reminds}
          icon={reminds ? "bell" : "bell-off-outline"}
          color={reminds ? colors.tertiary : undefined}
          onPress={() => void toggleReminder(entry)}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t("schedule.remove", { title })}
        onPress={() => void removeWithUndo(entry)}
      />
    </SlotCard>
  );
}
