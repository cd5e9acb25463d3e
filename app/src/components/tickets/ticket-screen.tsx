import { standingLines } from "@park/domain/orders/ticket-rules";
import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { dispatchPurchaseAtom, ordersAtom } from "@/atoms/ticket-atoms";
import { useOrderRecheck } from "@/hooks/tickets/use-order-rechecks";
import { type TicketStanding, useTicketStanding } from "@/hooks/tickets/use-ticket-standing";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { orderKey } from "@/utils/order-text";
import { ShareTicketButton } from "../sharing/share-ticket-button";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { MutedText } from "../ui/muted-text";
import { Screen } from "../ui/screen";
import { CarryPlanOffer, ChangeDateButton } from "./change-date-offers";
import { BookedNotice, KeepCopyButtons } from "./keep-copy";
import { StandingNotice } from "./standing-notice";
import { TicketCard } from "./ticket-card";
import { UnconfirmedNotice } from "./unconfirmed-payment";

const DELETE_WARNINGS = {
  admits: "deleteUpcoming",
  dayClosed: "deleteClosed",
  pending: "deletePending",
  dayPassed: "deleteEarlier",
  failed: "deleteEarlier",
  refunded: "deleteEarlier",
} as const satisfies Record<TicketStanding, string>;

/** `booked` is set when checkout leads here, which makes this the confirmation. */
export function TicketScreen({ route }: StaticScreenProps<{ order: string; booked?: "yes" }>) {
  const order = useAtomValue(ordersAtom).find((each) => !each.hidden && orderKey(each) === route.params.order);
  return order ? <Ticket order={order} isNew={route.params.booked !== undefined} /> : <TicketNotHere />;
}

export function TicketNotHere() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView icon="ticket-outline" title={t("tickets.notHere")}>
      <Button label={t("tickets.find.title")} onPress={() => navigation.navigate("FindTickets")} />
      <Button kind="tonal" label={t("tickets.myTickets")} onPress={() => navigation.navigate("MyTickets")} />
    </EmptyView>
  );
}

function Ticket({ order, isNew }: { order: TicketOrder; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const confirm = useConfirm();
  const report = useReportedSave();
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  useOrderRecheck(order.id);

  const { id, status, orderNumber, codePayload, visitDate, revision, lines } = order;
  const standing = useTicketStanding(order);
  const admits = standing === "admits";

  async function remove() {
    const question = {
      title: t("tickets.deleteTitle"),
      message: t(`tickets.${DELETE_WARNINGS[standing]}`),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if ((await confirm(question)) && (await report(dispatch({ type: "deleted", id, status })))) navigation.goBack();
  }

  const planThatDay = () => openTab({ screen: "Schedule", params: { date: visitDate } });

  return (
    // A move starts the page afresh, so that the new day is in view.
    <Screen
      key={visitDate}
      footer={admits && <Button icon="calendar-star" label={t("tickets.planDay")} onPress={planThatDay} />}
    >
      {standing === "pending" && <UnconfirmedNotice order={order} />}
      {standing === "dayClosed" && <ChangeDateButton order={order} dayClosed />}
      <StandingNotice ticket={order} />
      {admits && isNew && <BookedNotice ticket={order} />}
      {admits && <CarryPlanOffer order={order} />}
      <TicketCard ticket={order} />
      {admits && orderNumber && codePayload && (
        <>
          <MutedText>{t("tickets.showAtGate")}</MutedText>
          <KeepCopyButtons ticket={order} />
          <ShareTicketButton ticket={{ orderNumber, codePayload, visitDate, revision, lines: standingLines(lines) }} />
          <ChangeDateButton order={order} />
        </>
      )}
      <Button kind="text" icon="trash-can-outline" label={t("tickets.delete")} onPress={remove} />
    </Screen>
  );
}
