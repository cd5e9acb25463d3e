import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useTicketWords } from "@/hooks/tickets/use-ticket-words";
import { useAddToCalendar } from "@/hooks/ui/use-add-to-calendar";
import { askToKeepStorage, STORAGE_MAY_BE_ERASED } from "@/services/storage/key-value-store";
import { ticketKey } from "@/utils/order-text";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";
import { Notice } from "../ui/notice";

/** The ways to keep a ticket outside the app. */
export function KeepCopyButtons({ ticket }: { ticket: HeldTicket }) {
  const { t } = useTranslation();
  const { parkName, orderNumber, guests, hours, party } = useTicketWords(ticket);
  const { mutate: addToCalendar, isPending } = useAddToCalendar();
  useEffect(askToKeepStorage, []);

  // The order's number is enough to find the ticket again, so the code stays out of a calendar that may be shared.
  const entry = {
    id: `visit-${ticket.orderNumber}`,
    title: t("tickets.copy.calendarTitle", { park: parkName }),
    description: [orderNumber, guests, ...party, hours].filter(Boolean).join("\n"),
    startDate: ticket.visitDate,
    endDate: ticket.visitDate,
  };

  return (
    <Columns>
      <PictureButton ticket={ticket} kind="tonal" />
      <Button kind="tonal" label={t("tickets.copy.calendar")} busy={isPending} onPress={() => addToCalendar(entry)} />
    </Columns>
  );
}

/** Heads the confirmation. A browser may lose the ticket, so there it leads with keeping a copy. */
export function BookedNotice({ ticket }: { ticket: HeldTicket }) {
  const { t } = useTranslation();
  return (
    <Notice
      announced
      tone="primary"
      icon="check-circle-outline"
      title={t("tickets.booked")}
      text={t(STORAGE_MAY_BE_ERASED ? "tickets.copy.inBrowser" : "tickets.bookedHint")}
      actions={STORAGE_MAY_BE_ERASED && <PictureButton ticket={ticket} kind="text" label={t("tickets.copy.now")} />}
    />
  );
}

function PictureButton({ ticket, kind, label }: { ticket: HeldTicket; kind: "tonal" | "text"; label?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate("TicketPicture", { ticket: ticketKey(ticket) });
  return <Button kind={kind} label={label ?? t("tickets.copy.title")} onPress={open} />;
}
