import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMyOrders } from "@/hooks/tickets/use-my-orders";
import { useAllOrderRechecks } from "@/hooks/tickets/use-order-rechecks";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { SharedTicketList } from "../sharing/shared-ticket-list";
import { OrderRow } from "./order-row";

export function MyTicketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useMyOrders();
  useAllOrderRechecks();
  const groups = (["upcoming", "earlier"] as const).filter((group) => orders[group].length > 0);


  return (
    <Screen footer={<Button kind="tonal" icon="magnify" label={t("tickets.find.title")} onPress={() => navigation.navigate("FindTickets")} />}>
      {groups.map((group) => (
        <Section key={group} title={t(`tickets.${group}`)}>
          {orders[group].map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Section>
      ))}
      <SharedTicketList
        fallback={
          groups.length === 0 && (
            <EmptyView icon="ticket-outline" title={t("tickets.empty")} hint={t("tickets.emptyHint")}>
              <Button label={t("home.buyTickets")} onPress={() => navigation.navigate("Tickets")} />
            </EmptyView>
          )
        }
      />
    </Screen>
  );
}
