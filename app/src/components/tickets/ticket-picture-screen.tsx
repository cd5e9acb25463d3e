import { pictureArt } from "@park/domain/booth/scene";
import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { composeTicket } from "@park/domain/tickets/ticket-scene";
import type { StaticScreenProps } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import logo from "@/assets/images/logo.png";
import { paidTicketsAtom } from "@/atoms/ticket-atoms";
import { useShare } from "@/hooks/sharing/use-share";
import { useTicketWords } from "@/hooks/tickets/use-ticket-words";
import { ticketKey } from "@/utils/order-text";
import { DrawnPicture } from "../booth/drawn-picture";
import { useStudio } from "../booth/studio-loader";
import { FixedScreen } from "../ui/fixed-screen";
import { TicketNotHere } from "./ticket-screen";

export function TicketPictureScreen({ route }: StaticScreenProps<{ ticket: string }>) {
  const ticket = useAtomValue(paidTicketsAtom).find((candidate) => ticketKey(candidate) === route.params.ticket);
  return ticket ? <TicketPicture ticket={ticket} /> : <TicketNotHere />;
}

function TicketPicture({ ticket }: { ticket: HeldTicket }) {
  const { t } = useTranslation();
  const share = useShare();
  const words = {
    ...useTicketWords(ticket),
    codePayload: ticket.codePayload ?? "",
    footnote: t("sharing.ticket.offerHint"),
  };
  const drawing = useStudio(words, ({ exportSceneOnce }) => exportSceneOnce(composeTicket(words, pictureArt(logo))));

  return (
    <FixedScreen>
      <DrawnPicture
        drawing={drawing}
        label={t("tickets.copy.picture", { date: words.date })}
        failure={t("tickets.copy.failed")}
        onShare={(uri) => share.file({ uri, name: "ticket.jpg", mimeType: "image/jpeg" })}
      />
    </FixedScreen>
  );
}
