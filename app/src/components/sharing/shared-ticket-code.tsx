import type { TicketShare } from "@park/domain/sharing/share-schema";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useFormat } from "@/hooks/ui/use-format";
import { describeParty } from "@/utils/order-text";
import { MutedText } from "../ui/muted-text";
import { QrPicture } from "../ui/qr-code";
import { ClosedDayNotice } from "../tickets/closed-day-notice";

export function SharedTicketCode({ ticket }: { ticket: TicketShare }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isClosedOn = useIsClosedOn();

  return (
    <>
      {isClosedOn(ticket.visitDate) && <ClosedDayNotice date={ticket.visitDate} />}
      <Text variant="titleMedium">{format.date(ticket.visitDate, "full")}</Text>
      <MutedText>{`${describeParty(ticket.lines)} · ${ticket.orderNumber}`}</MutedText>
      <QrPicture value={ticket.codePayload} label={t("sharing.ticket.code")} />
      <MutedText>{t("sharing.ticket.gateHint")}</MutedText>
    </>
  );
}
