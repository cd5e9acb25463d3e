export const tickets = { title: "Tickets", myTickets: "My tickets" } as const;
