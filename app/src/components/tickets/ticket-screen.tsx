import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { dispatchPurchaseAtom } from "@/atoms/ticket-atoms";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useMyOrders } from "@/hooks/tickets/use-my-orders";
import { useOrderRecheck } from "@/hooks/tickets/use-order-rechecks";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { orderKey } from "@/utils/order-text";
import { ShareTicketButton } from "../sharing/share-ticket-button";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { CarryPlanOffer, ChangeDateButton } from "./change-date-offers";
import { ClosedDayNotice } from "./closed-day-notice";
import { TicketCard } from "./ticket-card";
import { UnconfirmedNotice } from "./unconfirmed-payment";

/** `booked` is set when checkout leads here, which makes this the confirmation. */
export function TicketScreen({ route }: StaticScreenProps<{ order: string; booked?: "yes" }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upcoming, earlier } = useMyOrders();
  const order = [...upcoming, ...earlier].find((candidate) => orderKey(candidate) === route.params.order);

  if (!order) {
    return (
      <EmptyView icon="ticket-outline" title={t("tickets.notHere")}>
        <Button kind="tonal" label={t("tickets.myTickets")} onPress={() => navigation.navigate("MyTickets")} />
      </EmptyView>
    );
  }
  return <Ticket order={order} isUpcoming={upcoming.includes(order)} isNew={route.params.booked !== undefined} />;
}

function Ticket({ order, isUpcoming, isNew }: { order: TicketOrder; isUpcoming: boolean; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const confirm = useConfirm();
  const report = useReportedSave();
  const isClosedOn = useIsClosedOn();
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  useOrderRecheck(order.id);

  const { id, status, orderNumber, codePayload, visitDate, lines } = order;
  const dayClosed = status === "paid" && isClosedOn(visitDate, order.dayClosed);
  const admits = status === "paid" && isUpcoming && !dayClosed;

  async function remove() {
    const warning =
      status === "pending" ? "deletePending" : dayClosed ? "deleteClosed" : admits ? "deleteUpcoming" : "deleteEarlier";
    const question = {
      title: t("tickets.deleteTitle"),
      message: t(`tickets.${warning}`),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if ((await confirm(question)) && (await report(dispatch({ type: "deleted", id, status })))) navigation.goBack();
  }

  const planThatDay = () => openTab({ screen: "Schedule", params: { date: visitDate } });

  return (
    <Screen footer={admits && <Button icon="calendar-star" label={t("tickets.planDay")} onPress={planThatDay} />}>
      {status === "pending" && <UnconfirmedNotice order={order} />}
      {(status === "failed" || status === "refunded") && (
        <Notice
          announced
          tone={status === "failed" ? "error" : "sand"}
          title={t(`tickets.status.${status}`)}
          text={t(`tickets.explained.${status}`)}
        />
      )}
      {dayClosed && <ChangeDateButton order={order} dayClosed />}
      {dayClosed && <ClosedDayNotice date={visitDate} />}
      <CarryPlanOffer order={order} />
      {status === "paid" && !isUpcoming && <Notice tone="neutral" icon="history" text={t("tickets.dayPassed")} />}
      {admits && (
        <Notice
          tone="primary"
          icon="check-circle-outline"
          announced={isNew}
          title={isNew ? t("tickets.booked") : undefined}
          text={t(isNew ? "tickets.bookedHint" : "tickets.showAtGate")}
        />
      )}
      <TicketCard order={order} admits={admits} />
      {admits && orderNumber && codePayload && (
        <ShareTicketButton ticket={{ orderNumber, codePayload, visitDate, lines }} />
      )}
      {!dayClosed && <ChangeDateButton order={order} dayClosed={false} />}
      <Button kind="text" icon="trash-can-outline" label={t("tickets.delete")} onPress={remove} />
    </Screen>
  );
}
