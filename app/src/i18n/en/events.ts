export const events = {
  title: "Events",
  count_one: "{{count}} event",
  count_other: "{{count}} events",
  noneThisDay: "No events on this day",
  comingUp: "Coming up",
  dates: "Dates",
  prices: "Price",
  addToCalendar: "Add to device calendar",
  calendarFailed: "Your calendar could not be opened.",
  calendarDenied: "Allow calendar access to add this event.",
  tickets: "Tickets",
} as const;
