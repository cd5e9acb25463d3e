import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { friendTicketsAtom, sharedTickets } from "@/atoms/ticket-atoms";
import { useFriendTicketRecheck } from "@/hooks/tickets/use-order-rechecks";
import { useTicketStanding } from "@/hooks/tickets/use-ticket-standing";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { ticketKey } from "@/utils/order-text";
import { Button } from "../ui/button";
import { MutedText } from "../ui/muted-text";
import { Screen } from "../ui/screen";
import { KeepCopyButtons } from "./keep-copy";
import { StandingNotice } from "./standing-notice";
import { TicketCard } from "./ticket-card";
import { TicketNotHere } from "./ticket-screen";

export function FriendTicketScreen({ route }: StaticScreenProps<{ ticket: string }>) {
  const ticket = useAtomValue(friendTicketsAtom).find((candidate) => ticketKey(candidate) === route.params.ticket);
  return ticket?.codePayload ? <FriendTicket ticket={ticket} code={ticket.codePayload} /> : <TicketNotHere />;
}

function FriendTicket({ ticket, code }: { ticket: HeldTicket; code: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const report = useReportedSave();
  const removeTicket = useSetAtom(sharedTickets.removeAtom);
  const admits = useTicketStanding(ticket) === "admits";
  useFriendTicketRecheck(code);

  async function remove() {
    const question = { title: t("sharing.ticket.deleteTitle"), message: t("sharing.ticket.deleteMessage") };
    const isSure = await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true });
    if (isSure && (await report(removeTicket(code)))) navigation.goBack();
  }

  return (
    <Screen>
      <StandingNotice ticket={ticket} />
      <TicketCard ticket={ticket} />
      {admits && <MutedText>{t("sharing.ticket.gateHint")}</MutedText>}
      {admits && <KeepCopyButtons ticket={ticket} />}
      <Button kind="text" icon="trash-can-outline" label={t("tickets.delete")} onPress={remove} />
    </Screen>
  );
}
