import type { TicketShare } from "@park/domain/sharing/share-schema";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { sharedTickets } from "@/atoms/sharing-atoms";
import { useIsClosedOn } from "@/hooks/tickets/use-is-closed-on";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { useFormat } from "@/hooks/ui/use-format";
import { useFullBrightness } from "@/hooks/ui/use-full-brightness";
import { describeParty } from "@/utils/order-text";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";
import { Section } from "../ui/section";
import { SharedTicketCode } from "./shared-ticket-code";

/** Tickets from friends. With none it renders the fallback. */
export function SharedTicketList({ fallback }: { fallback: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tickets = [...useAtomValue(sharedTickets.allAtom)].sort((a, b) => b.visitDate.localeCompare(a.visitDate));
  const isClosedOn = useIsClosedOn();
  const [opened, setOpened] = useState<TicketShare>();
  if (tickets.length === 0) return fallback;

  return (
    <Section title={t("sharing.ticket.listTitle")}>
      {tickets.map((ticket) => (
        <RowCard
          key={ticket.codePayload}
          title={format.date(ticket.visitDate, "full")}
          details={[isClosedOn(ticket.visitDate) ? t("tickets.dayClosed") : undefined, describeParty(ticket.lines)]}
          leading={<IconTile icon="ticket-account" />}
          onPress={() => setOpened(ticket)}
        />
      ))}
      {opened && <SharedTicketDialog ticket={opened} onDismiss={() => setOpened(undefined)} />}
    </Section>
  );
}

function SharedTicketDialog({ ticket, onDismiss }: { ticket: TicketShare; onDismiss: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const removeTicket = useSetAtom(sharedTickets.removeAtom);
  useFullBrightness();

  async function remove() {
    onDismiss();
    const question = { title: t("sharing.ticket.deleteTitle"), message: t("sharing.ticket.deleteMessage") };
    if (await confirm({ ...question, confirmLabel: t("sharing.ticket.delete"), destructive: true })) {
      await reportSave(removeTicket(ticket.codePayload));
    }
  }

  const actions = (
    <>
      <Button kind="text" label={t("sharing.ticket.delete")} onPress={remove} />
      <Button label={t("common.close")} onPress={onDismiss} />
    </>
  );

  return (
    <Dialog title={t("sharing.ticket.offer")} actions={actions} onDismiss={onDismiss}>
      <SharedTicketCode ticket={ticket} />
    </Dialog>
  );
}
