import type { EntryFrom } from "@park/domain/content/content-schema";
import { countTickets } from "@park/domain/orders/pricing";
import { entryTime, standingLines } from "@park/domain/orders/ticket-rules";
import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { findOpenDay } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { APP_NAME } from "@/constants/app";
import { describeParty } from "@/utils/order-text";
import { useContent } from "../content/use-content";
import { useFormat } from "../ui/use-format";

/** "Entry from 2:00 PM", or the rule itself when the day's hours are not on the phone. */
export function useDescribeEntry(date: ParkDate): (entryFrom: EntryFrom) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const day = findOpenDay(useContent()?.parkInfo.openDays ?? [], date);

  return (entryFrom) => {
    if ("time" in entryFrom) return t("tickets.entryFrom", { time: format.time(entryFrom.time) });
    if (day) return t("tickets.entryFrom", { time: format.time(entryTime(entryFrom, day.closeTime)) });
    return t("tickets.entryBeforeClosing", { duration: format.duration(entryFrom.minutesBeforeClosing) });
  };
}

/** What a ticket says, on the screen, in its picture and in the calendar. Needs no content. */
export function useTicketWords({ visitDate, lines, orderNumber = "" }: HeldTicket) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeEntry = useDescribeEntry(visitDate);
  const parkInfo = useContent()?.parkInfo;
  const day = findOpenDay(parkInfo?.openDays ?? [], visitDate);
  const standing = standingLines(lines);

  return {
    parkName: parkInfo?.name ?? APP_NAME,
    date: format.date(visitDate, "full"),
    orderNumber: t("tickets.copy.order", { number: orderNumber }),
    guests: t("tickets.guests", { count: countTickets(standing) }),
    hours: day && t("tickets.openHours", { hours: format.timeRange(day.openTime, day.closeTime) }),
    party: standing.map((line) =>
      [describeParty([line]), line.entryFrom && describeEntry(line.entryFrom)].filter(Boolean).join(" · "),
    ),
  };
}
