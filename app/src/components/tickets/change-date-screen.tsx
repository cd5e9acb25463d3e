import { standingLines } from "@park/domain/orders/ticket-rules";
import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { canChangeDate } from "@park/domain/tickets/visit-days";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ordersAtom } from "@/atoms/ticket-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useAvailability } from "@/hooks/tickets/use-availability";
import { useChangeDate } from "@/hooks/tickets/use-change-date";
import { useTicketWords } from "@/hooks/tickets/use-ticket-words";
import { useFormat } from "@/hooks/ui/use-format";
import { orderKey } from "@/utils/order-text";
import { Button } from "../ui/button";
import { MonthCalendar } from "../ui/calendar/month-calendar";
import { Card } from "../ui/card";
import { EmptyView } from "../ui/empty-view";
import { MutedText } from "../ui/muted-text";
import { FooterProblem } from "../ui/notice";
import { Screen } from "../ui/screen";
import { DayDetails, useSaleCalendar } from "./sale-calendar";
import { TicketNotHere } from "./ticket-screen";

export function ChangeDateScreen({ route }: StaticScreenProps<{ order: string }>) {
  const { t } = useTranslation();
  const today = useParkNow().date;
  const order = useAtomValue(ordersAtom).find((candidate) => orderKey(candidate) === route.params.order);

  if (!order) return <TicketNotHere />;
  if (canChangeDate(order, today)) return <NewDayChoice order={order} />;
  const reason = order.entered ? "order_used" : "not_movable";
  return <EmptyView announced icon="calendar-lock-outline" title={t(`tickets.move.problems.${reason}`)} />;
}

function NewDayChoice({ order }: { order: TicketOrder }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const days = visitableDays(useParkContent().parkInfo.openDays, useParkNow());
  const party = standingLines(order.lines);
  const { guests } = useTicketWords(order);
  const calendar = useSaleCalendar(days, useAvailability(), party);
  const { move, isMoving, problem, clearProblem } = useChangeDate(order);
  const [chosen, setChosen] = useState<ParkDate>();

  // The stored order decides, since a re-check may bring the move after its own answer was lost.
  const hasMoved = order.visitDate === chosen;
  const key = orderKey(order);
  useEffect(() => {
    if (hasMoved) navigation.dispatch(StackActions.popTo("Ticket", { order: key }));
  }, [hasMoved, key, navigation]);

  const describeDay = (date: ParkDate) =>
    date === order.visitDate
      ? { disabled: true, caption: t("tickets.move.yours"), note: t("tickets.move.yourDay") }
      : calendar.describeDay(date);
  const day = days.find(({ date }) => date === chosen);

  function choose(date: ParkDate) {
    if (isMoving) return;
    clearProblem();
    setChosen(date);
  }

  return (
    <Screen
      footer={
        <>
          {problem && <FooterProblem text={problem} />}
          <Button
            label={day ? t("tickets.move.submit", { date: format.date(day.date, "short") }) : t("tickets.move.choose")}
            disabled={!day || calendar.describeDay(day.date).disabled}
            busy={isMoving}
            onPress={() => day && move(day.date)}
          />
        </>
      }
    >
      <Card>
        <Text variant="titleMedium">{t("tickets.move.current", { guests, date: format.date(order.visitDate) })}</Text>
        <MutedText>{t("tickets.move.terms")}</MutedText>
      </Card>
      <Card>
        <MonthCalendar
          {...calendar}
          opensOn={order.visitDate > calendar.today ? order.visitDate : calendar.today}
          selected={chosen}
          describeDay={describeDay}
          onSelect={choose}
        />
      </Card>
      {day && <DayDetails day={day} state={calendar.describeDay(day.date)} />}
    </Screen>
  );
}
