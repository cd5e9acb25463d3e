import type { HeldLine, HeldTicket } from "@park/domain/tickets/held-ticket";

/** "2 × Adult, 1 × Child" */
export function describeParty(lines: HeldLine[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(", ");
}

/** Names an order in an address. The whole id is its secret, so it stays out of the browser's history. */
export function orderKey({ id }: { id: string }): string {
  return id.slice(0, 8);
}

/** Names any ticket in an address, a friend's too. The whole code admits, so it stays out as well. */
export function ticketKey({ codePayload }: HeldTicket): string {
  return codePayload?.slice(0, 8) ?? "";
}
