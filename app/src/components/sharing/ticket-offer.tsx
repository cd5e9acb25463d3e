import type { TicketShare } from "@park/domain/sharing/share-schema";
import { takeShare, toHeldTicket } from "@park/domain/tickets/held-ticket";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { sharedTickets } from "@/atoms/ticket-atoms";
import { useAnswerShare } from "@/hooks/sharing/use-answer-share";
import { useReportedSave } from "@/hooks/ui/use-feedback";
import { StandingNotice } from "../tickets/standing-notice";
import { TicketCard } from "../tickets/ticket-card";
import { Button } from "../ui/button";
import { OfferLayout } from "./offer-layout";

export function TicketOffer({ share }: { share: TicketShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportSave = useReportedSave();
  const saveTicket = useSetAtom(sharedTickets.saveAtom);
  const { accept, decline, isSaving } = useAnswerShare(share);
  const kept = useAtomValue(sharedTickets.allAtom).find(({ codePayload }) => codePayload === share.codePayload);
  const copy = takeShare(kept, share);
  const ticket = toHeldTicket(copy);
  const keep = () => accept(reportSave(saveTicket(copy)), () => navigation.dispatch(StackActions.replace("MyTickets")));

  return (
    <OfferLayout
      kind="ticket"
      acceptButton={<Button icon="ticket-outline" label={t("sharing.ticket.accept")} busy={isSaving} onPress={keep} />}
      onDecline={decline}
    >
      <StandingNotice ticket={ticket} />
      <TicketCard ticket={ticket} />
    </OfferLayout>
  );
}
