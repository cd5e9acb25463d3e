import { countTickets, formatMoney, totalMinor } from "@park/domain/orders/pricing";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useBasket } from "@/hooks/tickets/use-basket";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { LiveText } from "../ui/live-text";
import { MutedText } from "../ui/muted-text";
import { FooterProblem, Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { QuantityRow } from "./quantity-row";
import { VisitDayPicker } from "./visit-day-picker";

export function TicketsScreen({ route }: StaticScreenProps<{ eventId?: string } | undefined>) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const basket = useBasket(route.params?.eventId);
  if (!basket) return <EmptyView icon="ticket-outline" title={t("tickets.noneOnSale")} />;

  const { event, days, day, lapsedDate, leftOut, types, quantities } = basket;
  const count = countTickets(basket.lines);
  const total = totalMinor(basket.lines);
  const goToCheckout = async () => (await basket.agree()) && navigation.navigate("Checkout");
  // These stand beside Continue, so that they are seen however far the page has scrolled.
  const changes = [
    lapsedDate && t("tickets.dayReplaced", { was: format.date(lapsedDate), now: format.date(day.date) }),
    leftOut > 0 && t("tickets.leftOut", { count: leftOut }),
  ].filter(Boolean);

  return (
    <Screen
      footer={
        <>
          {changes.length > 0 && <FooterProblem text={changes.join(" ")} />}
          <View style={styles.total}>
            <MutedText variant="bodyLarge" style={styles.label}>
              {count === 0 ? t("tickets.total") : t("tickets.totalFor", { count })}
            </MutedText>
            <LiveText variant="titleLarge" spoken={`${t("tickets.total")} ${formatMoney(total)}`}>
              {formatMoney(total)}
            </LiveText>
          </View>
          <Button label={t("tickets.continue")} disabled={count === 0} onPress={goToCheckout} />
        </>
      }
    >
      {event && (
        <Notice icon="calendar-star" title={event.title} text={format.dateRange(event.startDate, event.endDate)} />
      )}
      <Section title={t("tickets.when")}>
        <VisitDayPicker days={days} day={day} event={event} onSelect={basket.setDate} />
      </Section>
      <Section title={t("tickets.who")}>
        {types.length === 0 && <MutedText>{t("tickets.noneOnSale")}</MutedText>}
        {types.map((type) => (
          <QuantityRow key={type.id} type={type} qty={quantities[type.id] ?? 0} onCount={basket.count} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: GAP.small },
  label: { flex: 1 },
});
