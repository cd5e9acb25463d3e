import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlanEntries } from "@/hooks/plan/use-plan-entries";
import { useMyOrders } from "@/hooks/tickets/use-my-orders";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useParkNow } from "@/hooks/use-park-now";
import { entryPlace, entryTitle } from "@/utils/plan-entry-text";
import { IconTile } from "../icon-tile";
import { ItineraryNextCard } from "../itinerary/itinerary-next-card";
import { RowCard } from "../row-card";
import { OrderRow } from "../tickets/order-row";

/** What a visitor reaches for on the day: the ticket, and what is next. */
export function VisitCards() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const content = useParkContent();
  const now = useParkNow();
  const tickets = useMyOrders().upcoming.filter(({ visitDate }) => visitDate === now.date);
  const next = usePlanEntries().find(
    ({ date, start, status }) => date === now.date && start >= now.time && status === "on",
  );

  return (
    <>
      {tickets.map((order) => (
        <OrderRow key={order.id} order={order} title={t("home.todaysTicket")} />
      ))}
      <ItineraryNextCard
        fallback={
          next && (
            <RowCard
              title={t("home.nextInPlan", { title: entryTitle(next) })}
              details={[[next.start, entryPlace(next, content)].filter(Boolean).join(" · ")]}
              leading={<IconTile icon="star" tone="accent" size={52} />}
              onPress={() => openTab({ screen: "Schedule", params: { view: "plan", item: next.id } })}
            />
          )
        }
      />
    </>
  );
}
