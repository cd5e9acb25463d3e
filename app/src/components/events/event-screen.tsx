import { findById } from "@park/domain/content/content-lookup";
import { formatMoney } from "@park/domain/orders/pricing";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useAddToCalendar } from "@/hooks/ui/use-add-to-calendar";
import { useFormat } from "@/hooks/ui/use-format";
import { StripAction } from "../ui/action-strip";
import { Button } from "../ui/button";
import { DetailPage } from "../detail/detail-page";
import { GoneView } from "../ui/gone-view";
import { ShareAction } from "../sharing/share-action";

export function EventScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const adding = useAddToCalendar();
  const { events, ticketTypes } = useParkContent();
  const event = findById(events, route.params.id);
  if (!event) return <GoneView />;

  const prices = ticketTypes
    .filter(({ id, active }) => active && event.ticketTypeIds.includes(id))
    .map(({ name, priceMinor }) => `${name}: ${priceMinor === 0 ? t("tickets.free") : formatMoney(priceMinor)}`);

  return (
    <DetailPage
      title={event.title}
      imageUrls={[event.imageUrl]}
      facts={[
        { label: t("events.dates"), value: format.dateRange(event.startDate, event.endDate) },
        { label: t("events.prices"), value: prices.join("\n") },
      ]}
      actions={
        <>
          <StripAction
            icon="calendar-plus"
            label={t("events.addToCalendar")}
            disabled={adding.isPending}
            onPress={() => adding.mutate(event)}
          />
          <ShareAction kind="event" id={event.id} />
        </>
      }
      description={event.description}
      footer={
        event.ticketTypeIds.length > 0 && (
          <Button
            icon="ticket-outline"
            label={t("events.tickets")}
            onPress={() => navigation.navigate("Tickets", { eventId: event.id })}
          />
        )
      }
    />
  );
}
