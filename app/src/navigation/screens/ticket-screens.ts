import { ChangeDateScreen } from "@/components/tickets/change-date-screen";
import { CheckoutScreen } from "@/components/tickets/checkout-screen";
import { FindTicketsScreen } from "@/components/tickets/find-tickets-screen";
import { FriendTicketScreen } from "@/components/tickets/friend-ticket-screen";
import { MyTicketsScreen } from "@/components/tickets/my-tickets-screen";
import { TicketScreen } from "@/components/tickets/ticket-screen";
import { TicketsScreen } from "@/components/tickets/tickets-screen";
import { gestureScreen } from "../on-demand/on-demand";
import { forBuying, withConnection, withContentAndConnection } from "../screen-layouts";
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
  FindTickets: {
    screen: FindTicketsScreen,
    linking: "my-tickets/find",
    options: titled("tickets.find.title"),
    layout: withConnection,
  },
  ChangeDate: {
    screen: ChangeDateScreen,
    linking: "my-tickets/:order/change-date",
    options: titled("tickets.move.title"),
    layout: withContentAndConnection,
  },
  FriendTicket: {
    screen: FriendTicketScreen,
    linking: "my-tickets/from-a-friend/:ticket",
    options: titled("sharing.ticket.offer"),
  },
  TicketPicture: {
    screen: gestureScreen("TicketPictureScreen"),
    linking: "my-tickets/picture/:ticket",
    options: titled("tickets.copy.title"),
  },
  Ticket: { screen: TicketScreen, linking: "my-tickets/:order", options: titled("tickets.yourTicket") },
};
