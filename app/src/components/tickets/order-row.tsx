import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useFormat } from "@/hooks/ui/use-format";
import { describeParty, orderKey } from "@/utils/order-text";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";

const LOOKS = {
  paid: { icon: "qrcode", tone: "primary" },
  pending: { icon: "clock-outline", tone: "accent" },
  failed: { icon: "credit-card-off-outline", tone: "error" },
  refunded: { icon: "cash-refund", tone: "neutral" },
  dayClosed: { icon: "calendar-remove-outline", tone: "error" },
} as const;

export function OrderRow({ order, title }: { order: TicketOrder; title?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isClosedOn = useIsClosedOn();
  const { status, visitDate, lines, orderNumber } = order;
  const dayClosed = status === "paid" && isClosedOn(visitDate, order.dayClosed);

  return (
    <RowCard
      title={title ?? format.date(visitDate, "full")}
      details={[describeParty(lines)]}
      tags={[
        dayClosed && { label: t("tickets.dayClosed"), tone: "error" },
        { label: t(`tickets.status.${status}`), tone: LOOKS[status].tone },
        orderNumber !== undefined && { label: orderNumber },
      ]}
      leading={<IconTile size={64} {...LOOKS[dayClosed ? "dayClosed" : status]} />}
      onPress={() => navigation.navigate("Ticket", { order: orderKey(order) })}
    />
  );
}
