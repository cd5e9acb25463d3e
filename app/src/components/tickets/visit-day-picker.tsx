import type { ParkEvent } from "@park/domain/content/content-schema";
import { runsOn } from "@park/domain/content/event-days";
import type { OpenDay } from "@park/domain/time/opening-hours";
import { toMinutesOfDay } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { DatePicker } from "../ui/calendar/date-picker";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";

/** Today is preselected until closing time, though late buyers often mean tomorrow. */
const CLOSING_SOON_MINUTES = 90;

interface Props {
  days: OpenDay[];
  day: OpenDay;
  event: ParkEvent | undefined;
  onSelect: (date: ParkDate) => void;
}

export function VisitDayPicker({ days, day, event, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useParkNow();
  const openDates = new Set(days.map(({ date }) => date));
  const minutesLeft = day.date === now.date ? toMinutesOfDay(day.closeTime) - toMinutesOfDay(now.time) : Infinity;

  function describeDay(date: ParkDate) {
    if (!openDates.has(date)) return { disabled: true, note: t("tickets.closed") };
    return event && runsOn(event, date) ? { dotted: true, note: event.title } : {};
  }

  return (
    <>
      <DatePicker
        today={now.date}
        selected={day.date}
        minDate={now.date}
        maxDate={days.at(-1)?.date ?? now.date}
        describeDay={describeDay}
        onSelect={onSelect}
      />
      <MutedText>{t("tickets.openHours", { hours: format.timeRange(day.openTime, day.closeTime) })}</MutedText>
      {minutesLeft <= CLOSING_SOON_MINUTES && (
        <Notice tone="accent" icon="clock-outline" text={t("tickets.closingSoon", { count: minutesLeft })} />
      )}
      {event && !runsOn(event, day.date) && (
        <Notice announced tone="accent" text={t("tickets.outsideEvent", { event: event.title })} />
      )}
    </>
  );
}
