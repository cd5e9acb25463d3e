import { runsOn } from "@park/domain/content/event-days";
import type { Availability } from "@park/domain/orders/availability-schema";
import type { RequestedLine } from "@park/domain/orders/order-schema";
import { dayScarcity, isOnSaleFor } from "@park/domain/tickets/visit-days";
import type { OpenDay } from "@park/domain/time/opening-hours";
import { toMinutesOfDay } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import type { DayState } from "../ui/calendar/calendar-context";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";

/** Today is on sale until closing time, though late buyers often mean tomorrow. */
const CLOSING_SOON_MINUTES = 90;

/** A calendar's options for choosing among the days on sale. With a `party`, a day must have room for its tickets. */
export function useSaleCalendar(days: OpenDay[], availability: Availability, party: RequestedLine[] = []) {
  const { t } = useTranslation();
  const { events, ticketTypes } = useParkContent();
  const today = useParkNow().date;
  const openDates = new Set(days.map(({ date }) => date));

  function describeDay(date: ParkDate): DayState {
    if (!openDates.has(date)) return { disabled: true, note: t("tickets.closed") };
    if (!isOnSaleFor(party, ticketTypes, date)) return { disabled: true, note: t("tickets.move.notOnSale") };
    const scarcity = dayScarcity(availability, date, party);
    const titles = events.filter((event) => runsOn(event, date)).map(({ title }) => title);
    return {
      disabled: scarcity === "sold_out",
      dotted: titles.length > 0,
      caption: scarcity && t(`tickets.scarcity.${scarcity}.caption`),
      note: [scarcity && t(`tickets.scarcity.${scarcity}.label`), ...titles].filter(Boolean).join(", "),
    };
  }

  const legend = <MutedText variant="bodySmall">{t("tickets.scarcity.legend")}</MutedText>;
  return { today, minDate: today, maxDate: days.at(-1)?.date ?? today, describeDay, legend };
}

/** The chosen day's hours, and whatever the calendar marks it with. */
export function DayDetails({ day, state }: { day: OpenDay; state: DayState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useParkNow();
  const hours = t("tickets.openHours", { hours: format.timeRange(day.openTime, day.closeTime) });
  const minutesLeft = day.date === now.date ? toMinutesOfDay(day.closeTime) - toMinutesOfDay(now.time) : Infinity;

  return (
    <>
      <MutedText>{[hours, state.note].filter(Boolean).join(" · ")}</MutedText>
      {minutesLeft <= CLOSING_SOON_MINUTES && (
        <Notice tone="accent" icon="clock-outline" text={t("tickets.closingSoon", { count: minutesLeft })} />
      )}
    </>
  );
}
