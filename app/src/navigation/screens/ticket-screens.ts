import { CheckoutScreen } from "@/components/tickets/checkout-screen";
import { MyTicketsScreen } from "@/components/tickets/my-tickets-screen";
import { TicketScreen } from "@/components/tickets/ticket-screen";
import { TicketsScreen } from "@/components/tickets/tickets-screen";
import { t } from "@/i18n/i18n";
import { withContentAndConnection } from "../screen-layouts";

export const ticketScreens = {
  Tickets: {
    screen: TicketsScreen,
    linking: "tickets",
    options: { title: t("tickets.title") },
    layout: withContentAndConnection,
  },
  Checkout: {
    screen: CheckoutScreen,
    linking: "checkout",
    options: { title: t("tickets.checkout") },
    layout: withContentAndConnection,
  },
  MyTickets: { screen: MyTicketsScreen, linking: "my-tickets", options: { title: t("tickets.myTickets") } },
  Ticket: { screen: TicketScreen, linking: "my-tickets/:order", options: { title: t("tickets.yourTicket") } },
};
