import { scheduleOn } from "@park/domain/content/content-lookup";
import type { ScheduleItem } from "@park/domain/content/content-schema";
import { findUpcoming } from "@park/domain/schedule/upcoming-items";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { MutedText } from "../ui/muted-text";
import { useScheduleRows } from "../schedule/schedule-row";
import { Section } from "../ui/section";

/** A show's times today and, once none is left, on the next day that it plays. */
export function ShowTimes({ showId }: { showId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openTab = useOpenTab();
  const content = useParkContent();
  const now = useParkNow();
  const renderRow = useScheduleRows(({ date }) => openTab({ screen: "Schedule", params: { date } }));

  const isThisShow = (item: ScheduleItem) => item.showId === showId;
  const [next] = findUpcoming(content, now, isThisShow, 1);
  const rowsOn = (date: ParkDate) => scheduleOn(content.schedule, date).filter(isThisShow).map(renderRow);
  const todaysRows = rowsOn(now.date);

  return (
    <>
      <Section title={t("sights.timesToday")}>
        {todaysRows.length > 0 ? todaysRows : <MutedText>{t("schedule.noShowsToday")}</MutedText>}
      </Section>
      {next && next.date > now.date && <Section title={format.day(next.date)}>{rowsOn(next.date)}</Section>}
    </>
  );
}
