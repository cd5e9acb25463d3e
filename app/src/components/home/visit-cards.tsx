import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { paidTicketsAtom } from "@/atoms/ticket-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlanEntries } from "@/hooks/schedule/use-plan-entries";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { entryImage, entryPlace, entryTitle } from "@/utils/schedule-text";
import { ItineraryNextCard } from "../planner/itinerary-next-card";
import { TicketRow } from "../tickets/ticket-row";
import { Thumbnail } from "../ui/park-image";
import { RowCard } from "../ui/row-card";

/**
 * Shows the next visit's tickets, tickets for days that the park has closed, and during a visit the next planned item.
 */
export function VisitCards() {
  const { t } = useTranslation();
  const format = useFormat();
  const openTab = useOpenTab();
  const content = useParkContent();
  const now = useParkNow();
  const isClosedOn = useIsClosedOn();
  const paid = useAtomValue(paidTicketsAtom);
  // A ticket for a closed day can still be moved after that day, unless somebody got in first.
  const needsAnotherDay = ({ visitDate, dayClosed, entered }: HeldTicket) =>
    isClosedOn(visitDate, dayClosed) && !entered;
  const nextVisit = paid.find((ticket) => ticket.visitDate >= now.date && !needsAnotherDay(ticket))?.visitDate;
  const tickets = paid.filter((ticket) => ticket.visitDate === nextVisit || needsAnotherDay(ticket));
  const titleFor = (date: ParkDate) =>
    date === now.date ? t("home.todaysTicket") : t("home.nextVisit", { day: format.day(date, "short") });
  const next = usePlanEntries().find(
    ({ date, start, status }) => date === now.date && start >= now.time && status === "on",
  );

  return (
    <>
      {tickets.map((ticket) => (
        <TicketRow key={ticket.codePayload} ticket={ticket} title={titleFor(ticket.visitDate)} />
      ))}
      <ItineraryNextCard
        fallback={
          next && (
            <RowCard
              title={t("home.nextInPlan", { title: entryTitle(next) })}
              details={[[format.time(next.start), entryPlace(next, content)].filter(Boolean).join(" · ")]}
              leading={<Thumbnail url={entryImage(next, content)} icon="star" />}
              onPress={() => openTab({ screen: "Schedule", params: { view: "plan", item: next.id } })}
            />
          )
        }
      />
    </>
  );
}
