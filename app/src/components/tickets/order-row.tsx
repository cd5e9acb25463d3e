import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { orderKey, type TicketOrder } from "@/atoms/order-atoms";
import { formatDate } from "@/utils/format-date";
import { describeParty } from "@/utils/order-text";
import { IconTile } from "../icon-tile";
import { RowCard } from "../row-card";

const LOOKS = {
  paid: { icon: "qrcode", tone: "primary" },
  pending: { icon: "clock-outline", tone: "accent" },
  failed: { icon: "credit-card-off-outline", tone: "error" },
  refunded: { icon: "cash-refund", tone: "neutral" },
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
  return (
    <RowCard
      title={title}
      details={[
        describeParty(order.lines),
        [t(`tickets.status.${order.status}`), order.orderNumber].filter(Boolean).join(" · "),
      ]}
      leading={<IconTile size={52} {...LOOKS[order.status]} />}
      onPress={() => navigation.navigate("Ticket", { order: orderKey(order) })}
    />
  );
}
