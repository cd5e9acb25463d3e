import { foldForSearch } from "@park/domain/text/search-text";
import { z } from "zod";
import type { ParkSource } from "../../content/park-source";
import { date, entryFrom } from "./calendar-cells";
import { capacity, id, list, price, text, yesOrNo } from "./cells";
import type { ParkFolder } from "./park-folder";
import { createSuggester, type Problems } from "./problems";
import { mapRows, readTable, type Table } from "./read-table";
import { datesInOrder } from "./row-rules";

const ticketSchema = z
  .object({
    id,
    name: text,
    price,
    validFrom: date.optional(),
    validTo: date.optional(),
    active: yesOrNo.default(true),
    description: text.optional(),
    capacity: capacity.optional(),
    entryFrom: entryFrom.optional(),
    requires: list(text, /[|,;/]|\sor\s/i),
  })
  .check(datesInOrder("validFrom", "validTo"));
type TicketRow = z.output<typeof ticketSchema>;

export async function readTickets(folder: ParkFolder): Promise<Table<ParkSource["ticketTypes"][number]>> {
  const table = await readTable(folder, "tickets", ticketSchema);
  const requiredBy = createRequirementReader(table, folder.problems);
  return mapRows(table, (ticket, order) => {
    const { price: priceMinor, ...row } = ticket;
    const requires = requiredBy(ticket, table.rowNumbers[order]);
    return { ...row, order, priceMinor, currency: "USD", requires: requires.length > 0 ? requires : undefined };
  });
}

/** `requires` may name a later row, so it is read once the whole table is known. It takes ids or names, in any case. */
function createRequirementReader({ file, rows, ids = new Set() }: Table<TicketRow>, problems: Problems) {
  const suggest = createSuggester(ids, "Add it as a row, or correct it. Put | between several.");
  const spellings = [
    ...[...ids].map((id) => ({ id, folded: foldForSearch(id) })),
    ...rows.map(({ id, name }) => ({ id, folded: foldForSearch(name) })),
  ];
  const inactive = new Set(rows.filter(({ active }) => !active).map(({ id }) => id));

  function idsMeantBy(written: string): string[] {
    if (ids.has(written)) return [written];
    const wanted = foldForSearch(written);
    return [...new Set(spellings.filter(({ folded }) => folded === wanted).map(({ id }) => id))];
  }

  return (ticket: TicketRow, row: number | undefined): string[] => {
    const cell = { file, row, column: "requires" };
    const required = ticket.requires.flatMap((value) => {
      const [meant, other] = idsMeantBy(value);
      const at = { ...cell, value };
      if (!meant) problems.add(at, `is not a ticket type in this file. ${suggest(value)}`);
      else if (other) problems.add(at, `could be "${meant}" or "${other}". Write the id of one.`);
      else if (meant === ticket.id) problems.add(at, "is this ticket itself. Name the others that it needs.");
      else return meant;
      return [];
    });
    if (ticket.active && required.length > 0 && required.every((id) => inactive.has(id))) {
      problems.warn(cell, `names only tickets that are not active, so nobody can buy ${ticket.id}.`);
    }
    return [...new Set(required)];
  };
}
