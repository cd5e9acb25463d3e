import { CheckoutScreen } from "@/components/tickets/checkout-screen";
import { MyTicketsScreen } from "@/components/tickets/my-tickets-screen";
import { TicketScreen } from "@/components/tickets/ticket-screen";
import { TicketsScreen } from "@/components/tickets/tickets-screen";
import { withContentAndConnection } from "../screen-layouts";
import { titled } from "../titled";

export const ticketScreens = {
  Tickets: {
    screen: TicketsScreen,
    linking: "tickets",
    options: titled("tickets.title"),
    layout: withContentAndConnection,
  },
  Checkout: {
    screen: CheckoutScreen,
    linking: "checkout",
    options: titled("tickets.checkout"),
    layout: withContentAndConnection,
  },
  MyTickets: { screen: MyTicketsScreen, linking: "my-tickets", options: titled("tickets.myTickets") },
  Ticket: { screen: TicketScreen, linking: "my-tickets/:order", options: titled("tickets.yourTicket") },
};
