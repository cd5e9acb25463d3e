import type { TicketShare } from "@park/domain/sharing/share-schema";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { sharedTickets } from "@/atoms/sharing-atoms";
import { useAnswerShare } from "@/hooks/sharing/use-answer-share";
import { useReportedSave } from "@/hooks/ui/use-feedback";
import { useFullBrightness } from "@/hooks/ui/use-full-brightness";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { OfferLayout } from "./offer-layout";
import { SharedTicketCode } from "./shared-ticket-code";

export function TicketOffer({ share }: { share: TicketShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportSave = useReportedSave();
  const saveTicket = useSetAtom(sharedTickets.saveAtom);
  const { accept, decline, isSaving } = useAnswerShare(share);
  useFullBrightness();
  const keep = () =>
    accept(reportSave(saveTicket(share)), () => navigation.dispatch(StackActions.replace("MyTickets")));

  return (
    <OfferLayout
      kind="ticket"
      acceptButton={<Button icon="ticket-outline" label={t("sharing.ticket.accept")} busy={isSaving} onPress={keep} />}
      onDecline={decline}
    >
      <Card>
        <SharedTicketCode ticket={share} />
      </Card>
    </OfferLayout>
  );
}
