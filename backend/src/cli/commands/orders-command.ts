import { Command } from "commander";
import {
  foundOrdersSchema,
  type OfficeOrder,
  type OrderSearch,
  orderSearchSchema,
} from "@park/domain/orders/office-schema";
import { OperatorError } from "../../operator-error";
import { readOrderNumber } from "../../orders/order-codes";
import { printCsv } from "../shared/csv";
import { ORDER_COLUMNS, ordersAsTable, ordersAsTotals } from "../shared/order-text";
import { createStaffClient, serverOption } from "../shared/staff-client";

export const ordersCommand = () =>
  new Command("orders")
    .description("find orders and total them")
    .argument("[query]", "an order number, an e-mail address or a visit date (YYYY-MM-DD); today if left out")
    .option("--sold", "take the date as the day of the sale, not of the visit")
    .option("--csv", "print CSV for a spreadsheet")
    .addOption(serverOption())
    .action(async (query: string | undefined, options: { server: string; sold?: true; csv?: true }) => {
      const search = orderSearchSchema.safeParse(toSearch(query, options.sold));
      if (!search.success)
        throw new OperatorError(`"${query}" is not an order number, e-mail address or date (YYYY-MM-DD).`);
      const client = createStaffClient(options.server);
      const pages = client.list("/staff/orders/search", foundOrdersSchema, "orders", { json: search.data });
      if (options.csv) return printCsv(ORDER_COLUMNS, pages);

      // A table needs every row before its first line, for the columns' widths.
      const orders: OfficeOrder[] = [];
      for await (const page of pages) orders.push(...page);
      if (orders.length === 0) console.log("No orders found.");
      else console.log(`${ordersAsTable(orders)}\n\n${ordersAsTotals(orders)}`);
    });

function toSearch(query: string | undefined, sold?: true): OrderSearch {
  if (query?.includes("@")) return { by: "email", email: query };
  const isDate = !query || sold || /^\d+-\d+-\d+$/.test(query) || !readOrderNumber(query);
  return isDate ? { by: sold ? "saleDate" : "visitDate", date: query } : { by: "number", orderNumber: query };
}
