import { runsOn } from "@park/domain/content/event-days";
import { countTickets, formatMoney, totalMinor } from "@park/domain/orders/pricing";
import { findUnaccompanied } from "@park/domain/orders/ticket-rules";
import { dayScarcity, typeScarcity } from "@park/domain/tickets/visit-days";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useAvailability } from "@/hooks/tickets/use-availability";
import { useBasket } from "@/hooks/tickets/use-basket";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { DatePicker } from "../ui/calendar/date-picker";
import { EmptyView } from "../ui/empty-view";
import { LiveText } from "../ui/live-text";
import { MutedText } from "../ui/muted-text";
import { FooterProblem, Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { QuantityRow, useDescribeRequirement } from "./quantity-row";
import { DayDetails, useSaleCalendar } from "./sale-calendar";

type Basket = NonNullable<ReturnType<typeof useBasket>>;

export function TicketsScreen({ route }: StaticScreenProps<{ eventId?: string } | undefined>) {
  const { t } = useTranslation();
  const basket = useBasket(route.params?.eventId);
  return basket ? <Choices basket={basket} /> : <EmptyView icon="ticket-outline" title={t("tickets.noneOnSale")} />;
}

function Choices({ basket }: { basket: Basket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const describeRequirement = useDescribeRequirement();
  const availability = useAvailability();
  const { event, days, day, lapsedDate, leftOut, types, quantities, lines } = basket;
  const calendar = useSaleCalendar(days, availability);

  const count = countTickets(lines);
  const total = totalMinor(lines);
  const isSoldOut = dayScarcity(availability, day.date) === "sold_out";
  const scarcityOf = (id: string) => (isSoldOut ? "sold_out" : typeScarcity(availability, day.date, id));
  const soldOutLine = lines.find(({ ticketTypeId }) => scarcityOf(ticketTypeId) === "sold_out");
  const [unaccompanied] = findUnaccompanied(lines, types);

  const obstacle =
    (isSoldOut && t("tickets.daySoldOut", { date: format.date(day.date) })) ||
    (soldOutLine && t("tickets.typeSoldOut", { name: soldOutLine.name })) ||
    (unaccompanied && `${unaccompanied.name}: ${describeRequirement(unaccompanied)}.`);
  // These stand beside Continue, so that they are seen however far the page has scrolled.
  const problems = [
    lapsedDate && t("tickets.dayReplaced", { was: format.date(lapsedDate), now: format.date(day.date) }),
    leftOut > 0 && t("tickets.leftOut", { count: leftOut }),
    obstacle,
  ].filter(Boolean);
  const goToCheckout = async () => (await basket.agree()) && navigation.navigate("Checkout");

  return (
    <Screen
      footer={
        <>
          {problems.length > 0 && <FooterProblem text={problems.join(" ")} />}
          <View style={styles.total}>
            <MutedText variant="bodyLarge" style={styles.label}>
              {count === 0 ? t("tickets.total") : t("tickets.totalFor", { count })}
            </MutedText>
            <LiveText variant="titleLarge" spoken={`${t("tickets.total")} ${formatMoney(total)}`}>
              {formatMoney(total)}
            </LiveText>
          </View>
          <Button label={t("tickets.continue")} disabled={count === 0 || Boolean(obstacle)} onPress={goToCheckout} />
        </>
      }
    >
      {event && (
        <Notice icon="calendar-star" title={event.title} text={format.dateRange(event.startDate, event.endDate)} />
      )}
      <Section title={t("tickets.when")}>
        <DatePicker {...calendar} selected={day.date} onSelect={basket.setDate} />
        <DayDetails day={day} state={calendar.describeDay(day.date)} />
        {event && !runsOn(event, day.date) && (
          <Notice announced tone="accent" text={t("tickets.outsideEvent", { event: event.title })} />
        )}
      </Section>
      <Section title={t("tickets.who")}>
        {types.length === 0 && <MutedText>{t("tickets.noneOnSale")}</MutedText>}
        {types.map((type) => (
          <QuantityRow
            key={type.id}
            type={type}
            qty={quantities[type.id] ?? 0}
            date={day.date}
            scarcity={scarcityOf(type.id)}
            onCount={basket.count}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: GAP.small },
  label: { flex: 1 },
});
