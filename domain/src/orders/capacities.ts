import type { ParkDate } from "../time/time-schema";

/** The park's limits on sales. They stay on the server. Whatever is not listed has no limit. */
export interface Capacities {
  /** People a day. */
  days: Record<ParkDate, number>;
  /** Tickets a day, by ticket type. */
  ticketTypes: Record<string, number>;
}
