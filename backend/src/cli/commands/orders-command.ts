import { Command } from "commander";
import { type OrderSearch, orderSearchSchema } from "@park/domain/orders/office-schema";
import { OperatorError } from "../../operator-error";
import { printCsv } from "../shared/csv";
import { findOrders, searchInPages } from "../shared/order-search";
import { ORDER_COLUMNS, ordersAsTable, ordersAsTotals } from "../shared/order-text";
import { createStaffClient, serverOption } from "../shared/staff-client";

export const ordersCommand = () =>
  new Command("orders")
    .description("find orders and total them")
    .argument(
      "[query...]",
      "an order number, a name, an e-mail address or a visit date (YYYY-MM-DD); today if left out",
    )
    .option("--sold", "take the date as the day of the sale, not of the visit")
    .option("--csv", "print CSV for a spreadsheet")
    .addOption(serverOption())
    .action(async (words: string[], options: { server: string; sold?: true; csv?: true }) => {
      const query = words.join(" ") || undefined;
      const search = orderSearchSchema.safeParse(toSearch(query, options.sold));
      if (!search.success)
        throw new OperatorError(`"${query}" is not an order number, name, e-mail address or date (YYYY-MM-DD).`);
      const client = createStaffClient(options.server);
      if (options.csv) return printCsv(ORDER_COLUMNS, searchInPages(client, search.data));

      // A table needs every row before its first line, for the columns' widths.
      const orders = await findOrders(client, search.data);
      if (orders.length === 0) console.log("No orders found.");
      else console.log(`${ordersAsTable(orders)}\n\n${ordersAsTotals(orders)}`);
    });

function toSearch(query: string | undefined, sold?: true): OrderSearch {
  if (query?.includes("@")) return { by: "email", email: query };
  const isDate = !query || sold || /^\d+[-/.]\d+[-/.]\d+$/.test(query);
  return isDate ? { by: sold ? "saleDate" : "visitDate", date: query } : { by: "numberOrName", text: query };
}
