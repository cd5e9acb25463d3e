import { standingLines } from "@park/domain/orders/ticket-rules";
import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useTicketStanding } from "@/hooks/tickets/use-ticket-standing";
import { useFormat } from "@/hooks/ui/use-format";
import { describeParty, orderKey, ticketKey } from "@/utils/order-text";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";

const LOOKS = {
  admits: { icon: "qrcode", tone: "primary" },
  dayPassed: { icon: "history", tone: "neutral" },
  dayClosed: { icon: "calendar-remove-outline", tone: "error" },
  pending: { icon: "clock-outline", tone: "accent" },
  failed: { icon: "credit-card-off-outline", tone: "error" },
  refunded: { icon: "cash-refund", tone: "neutral" },
} as const;

export function TicketRow({ ticket, title }: { ticket: HeldTicket; title?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const standing = useTicketStanding(ticket);
  const { id, status, visitDate, lines, orderNumber } = ticket;
  const open = () =>
    id
      ? navigation.navigate("Ticket", { order: orderKey({ id }) })
      : navigation.navigate("FriendTicket", { ticket: ticketKey(ticket) });

  return (
    <RowCard
      title={title ?? format.date(visitDate, "full")}
      details={[describeParty(status === "paid" ? standingLines(lines) : lines)]}
      tags={[
        standing === "dayClosed" && { label: t("tickets.dayClosed"), tone: "error" },
        standing === "dayPassed" && { label: t("tickets.past") },
        { label: t(`tickets.status.${status}`), tone: LOOKS[status === "paid" ? "admits" : status].tone },
        orderNumber !== undefined && { label: orderNumber },
      ]}
      leading={<IconTile size={64} {...LOOKS[standing]} />}
      onPress={open}
    />
  );
}
