import { TicketsScreen } from "@/components/tickets/tickets-screen";
import { MyTicketsScreen } from "@/components/tickets/my-tickets-screen";
import { t } from "@/i18n/i18n";

export const ticketScreens = {
  Tickets: { screen: TicketsScreen, linking: "tickets", options: { title: t("tickets.title") } },
  MyTickets: { screen: MyTicketsScreen, linking: "my-tickets", options: { title: t("tickets.myTickets") } },
};
