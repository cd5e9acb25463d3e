import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { orderKey, type TicketOrder } from "@/atoms/order-atoms";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { formatDate } from "@/utils/format-date";
import { describeParty } from "@/utils/order-text";
import { IconTile } from "../icon-tile";
import { RowCard } from "../row-card";

const LOOKS = {
  paid: { icon: "qrcode", tone: "primary" },
  pending: { icon: "clock-outline", tone: "accent" },
  failed: { icon: "credit-card-off-outline", tone: "error" },
  refunded: { icon: "cash-refund", tone: "neutral" },
  dayClosed: { icon: "calendar-remove-outline", tone: "error" },
} as const;

export function OrderRow({
  order,
  title = formatDate(order.visitDate, "full"),
}: {
  order: TicketOrder;
  title?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosedOn = useIsClosedOn();
  const dayClosed = order.status === "paid" && isClosedOn(order.visitDate);

  return (
    <RowCard
      title={title}
      details={[
        dayClosed ? t("tickets.dayClosed") : undefined,
        describeParty(order.lines),
        [t(`tickets.status.${order.status}`), order.orderNumber].filter(Boolean).join(" · "),
      ]}
      leading={<IconTile size={52} {...LOOKS[dayClosed ? "dayClosed" : order.status]} />}
      onPress={() => navigation.navigate("Ticket", { order: orderKey(order) })}
    />
  );
}
