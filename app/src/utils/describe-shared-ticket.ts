import type { TicketShare } from "@park/domain/sharing/share-schema";
import moment from "moment";

/** Needs no park content, since a friend's ticket must show before the first sync. */
export function describeSharedTicket({ visitDate, lines }: TicketShare) {
  return {
    day: moment(visitDate).format("dddd, MMMM D, YYYY"),
    party: lines.map(({ qty, name }) => `${qty} × ${name}`).join(", "),
  };
}
