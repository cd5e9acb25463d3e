import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { friendTicketsAtom } from "@/atoms/ticket-atoms";
import { useMyOrders } from "@/hooks/tickets/use-my-orders";
import { useAllOrderRechecks } from "@/hooks/tickets/use-order-rechecks";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { TicketRow } from "./ticket-row";

export function MyTicketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upcoming, earlier } = useMyOrders();
  const fromFriends = [...useAtomValue(friendTicketsAtom)].sort((a, b) => b.visitDate.localeCompare(a.visitDate));
  useAllOrderRechecks();

  const groups = [
    { title: t("tickets.upcoming"), tickets: upcoming },
    { title: t("sharing.ticket.listTitle"), tickets: fromFriends },
    { title: t("tickets.earlier"), tickets: earlier },
  ].filter(({ tickets }) => tickets.length > 0);
  const findButton = (
    <Button
      kind="tonal"
      icon="magnify"
      label={t("tickets.find.title")}
      onPress={() => navigation.navigate("FindTickets")}
    />
  );

  if (groups.length === 0) {
    return (
      <Screen>
        <EmptyView icon="ticket-outline" title={t("tickets.empty")} hint={t("tickets.emptyHint")}>
          <Button label={t("home.buyTickets")} onPress={() => navigation.navigate("Tickets")} />
          {findButton}
        </EmptyView>
      </Screen>
    );
  }
  return (
    <Screen footer={findButton}>
      {groups.map(({ title, tickets }) => (
        <Section key={title} title={title}>
          {tickets.map((ticket) => (
            <TicketRow key={ticket.id ?? ticket.codePayload} ticket={ticket} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
