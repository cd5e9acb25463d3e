import { scheduleOn } from "@park/domain/content/content-lookup";
import { slotTiming } from "@park/domain/schedule/plan-entries";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useOpenEntry } from "@/hooks/schedule/use-open-entry";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { Notice } from "../ui/notice";
import { RowList } from "../ui/row-list";
import { useScheduleRows } from "./schedule-row";

/** Ended items are folded away once there are this many, so that the next one shows on a small screen. */
const FOLD_FROM = 3;

export function DaySchedule({ date, onPickDate }: { date: ParkDate; onPickDate: (date: ParkDate) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { schedule, parkInfo } = useParkContent();
  const now = useParkNow();
  const renderRow = useScheduleRows(useOpenEntry());
  const isClosedOn = useIsClosedOn();
  const [unfolded, setUnfolded] = useState(false);

  const items = scheduleOn(schedule, date);
  const toCome = items.filter((item) => slotTiming(item, now) !== "over");
  const endedCount = items.length - toCome.length;
  const isFolded = !unfolded && endedCount >= FOLD_FROM && toCome.length > 0;

  const nextDate = visitableDays(parkInfo.openDays, now).find((day) => day.date > date)?.date;
  const nextDayButton = (kind: "tonal" | "text") =>
    nextDate && (
      <Button
        kind={kind}
        label={t("schedule.seeDay", { day: format.dayInSentence(nextDate) })}
        onPress={() => onPickDate(nextDate)}
      />
    );

  return (
    <RowList
      rows={isFolded ? toCome : items}
      renderRow={renderRow}
      header={
        isFolded ? (
          <Button
            kind="text"
            icon="history"
            label={t("schedule.showEnded", { count: endedCount })}
            onPress={() => setUnfolded(true)}
          />
        ) : endedCount > 0 && toCome.length === 0 ? (
          <Notice icon="weather-night" text={t("schedule.dayOver")} actions={nextDayButton("text")} />
        ) : undefined
      }
      empty={
        <EmptyView
          icon="calendar-blank-outline"
          title={t(date === now.date ? "schedule.noShowsToday" : "schedule.noShows")}
          hint={isClosedOn(date) ? t("schedule.closed") : undefined}
        >
          {nextDayButton("tonal")}
        </EmptyView>
      }
    />
  );
}
