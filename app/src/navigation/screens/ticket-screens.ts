import { CheckoutScreen } from "@/components/tickets/checkout-screen";
import { MyTicketsScreen } from "@/components/tickets/my-tickets-screen";
import { TicketScreen } from "@/components/tickets/ticket-screen";
import { TicketsScreen } from "@/components/tickets/tickets-screen";
import { forBuying } from "../screen-layouts";
import { titled } from "../titled";

export const ticketScreens = {
  Tickets: {
    screen: TicketsScreen,
    linking: "tickets",
    options: titled("tickets.title"),
    layout: forBuying,
  },
  Checkout: {
    screen: CheckoutScreen,
    linking: "checkout",
    options: titled("tickets.checkout"),
    layout: forBuying,
  },
  MyTickets: { screen: MyTicketsScreen, linking: "my-tickets", options: titled("tickets.myTickets") },
  Ticket: { screen: TicketScreen, linking: "my-tickets/:order", options: titled("tickets.yourTicket") },
};
