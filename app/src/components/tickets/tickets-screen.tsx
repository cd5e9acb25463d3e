import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useBasket } from "@/hooks/tickets/use-basket";
import { useParkNow } from "@/hooks/use-park-now";
import { formatDateRange } from "@/utils/format-date";
import { formatTimeRange } from "@/utils/format-time";
import { Button } from "../button";
import { DatePicker } from "../calendar/date-picker";
import { EmptyView } from "../empty-view";
import { MutedText } from "../muted-text";
import { Notice } from "../notice";
import { Screen } from "../screen";
import { Section } from "../section";
import { TotalRow } from "./order-summary";
import { QuantityRow } from "./quantity-row";

export function TicketsScreen({ route }: StaticScreenProps<{ eventId?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useParkNow().date;
  const { event, days, day, types, quantities, lines, setDate, setQuantity } = useBasket(route.params?.eventId);
  if (!day) return <EmptyView icon="ticket-outline" title={t("tickets.noneOnSale")} />;

  const openDates = new Set(days.map(({ date }) => date));
  const goToCheckout = () => {
    setDate(day.date);
    navigation.navigate("Checkout");
  };

  return (
    <Screen
      footer={
        <>
          <TotalRow lines={lines} />
          <Button label={t("tickets.continue")} disabled={lines.length === 0} onPress={goToCheckout} />
        </>
      }
    >
      {event && (
        <Notice icon="calendar-star" title={event.title} text={formatDateRange(event.startDate, event.endDate)} />
      )}
      <Section title={t("tickets.when")}>
        <DatePicker
          today={today}
          selected={day.date}
          minDate={today}
          maxDate={days.at(-1)?.date ?? today}
          describeDay={(date) => (openDates.has(date) ? {} : { disabled: true, note: t("tickets.closed") })}
          onSelect={setDate}
        />
        <MutedText>{t("tickets.openHours", { hours: formatTimeRange(day.openTime, day.closeTime) })}</MutedText>
      </Section>
      <Section title={t("tickets.who")}>
        {types.length === 0 && <MutedText>{t("tickets.noneOnSale")}</MutedText>}
        {types.map((type) => (
          <QuantityRow
            key={type.id}
            type={type}
            qty={quantities[type.id] ?? 0}
            onChange={(qty) => setQuantity(type.id, qty)}
          />
        ))}
      </Section>
    </Screen>
  );
}
