import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { deleteOrderAtom, orderKey, recheckOrderAtom, type TicketOrder } from "@/atoms/order-atoms";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useMyOrders } from "@/hooks/tickets/use-my-orders";
import { useOrderRechecks } from "@/hooks/tickets/use-order-rechecks";
import { useConfirm, useReportedSave, useSnackbar } from "@/hooks/use-feedback";
import { useOpenTab } from "@/hooks/use-open-tab";
import { formatDate } from "@/utils/format-date";
import { Button } from "../button";
import { Card } from "../card";
import { EmptyView } from "../empty-view";
import { MutedText } from "../muted-text";
import { Notice } from "../notice";
import { QrCode } from "../qr-code";
import { Screen } from "../screen";
import { ShareTicketButton } from "../sharing/share-ticket-button";
import { ClosedDayNotice } from "./closed-day-notice";
import { OrderSummary } from "./order-summary";

export function TicketScreen({ route }: StaticScreenProps<{ order: string }>) {
  const { t } = useTranslation();
  const { upcoming, earlier } = useMyOrders();
  useOrderRechecks({ includePast: true });
  const order = [...upcoming, ...earlier].find((candidate) => orderKey(candidate) === route.params.order);
  if (!order) return <EmptyView icon="ticket-outline" title={t("tickets.notHere")} />;
  return <Ticket order={order} isUpcoming={upcoming.includes(order)} />;
}

function Ticket({ order, isUpcoming }: { order: TicketOrder; isUpcoming: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const confirm = useConfirm();
  const report = useReportedSave();
  const showSnackbar = useSnackbar();
  const isClosedOn = useIsClosedOn();
  const deleteOrder = useSetAtom(deleteOrderAtom);
  const recheckOrder = useSetAtom(recheckOrderAtom);
  const recheck = useMutation({
    mutationFn: () => recheckOrder(order),
    onError: () => showSnackbar(t("tickets.noAnswer")),
  });

  const { status, orderNumber, codePayload, visitDate, lines } = order;
  const ticket =
    status === "paid" && orderNumber && codePayload ? { orderNumber, codePayload, visitDate, lines } : undefined;
  const dayClosed = status === "paid" && isClosedOn(visitDate);
  const admits = ticket !== undefined && isUpcoming && !dayClosed;

  async function remove() {
    const warning = status === "pending" ? "deletePending" : isUpcoming ? "deleteUpcoming" : "deleteEarlier";
    const question = {
      title: t("tickets.deleteTitle"),
      message: t(`tickets.${warning}`),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if ((await confirm(question)) && (await report(deleteOrder(order)))) navigation.goBack();
  }

  const planThatDay = () => openTab({ screen: "Schedule", params: { date: visitDate } });

  return (
    <Screen footer={admits && <Button icon="calendar-star" label={t("tickets.planDay")} onPress={planThatDay} />}>
      {dayClosed && <ClosedDayNotice date={visitDate} />}
      {status !== "paid" && (
        <Notice
          tone={status === "failed" ? "error" : "sand"}
          title={t(`tickets.status.${status}`)}
          text={t(`tickets.explained.${status}`)}
          actions={
            status === "pending" && (
              <Button
                kind="text"
                label={t("tickets.checkAgain")}
                busy={recheck.isPending}
                onPress={() => recheck.mutate()}
              />
            )
          }
        />
      )}
      <Card>
        <View style={styles.centered}>
          <Text variant="titleLarge">{formatDate(visitDate, "full")}</Text>
          {admits && <MutedText>{t("tickets.showAtGate")}</MutedText>}
        </View>
        {ticket && <QrCode value={ticket.codePayload} label={t("tickets.code")} />}
        {orderNumber && (
          <View style={styles.centered}>
            <MutedText variant="labelSmall">{t("tickets.orderNumber")}</MutedText>
            <Text variant="headlineSmall" selectable>
              {orderNumber}
            </Text>
            <MutedText>{order.buyerName}</MutedText>
          </View>
        )}
        <OrderSummary lines={lines} />
      </Card>
      {admits && <ShareTicketButton ticket={ticket} />}
      <Button kind="text" icon="trash-can-outline" label={t("tickets.delete")} onPress={remove} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
});
