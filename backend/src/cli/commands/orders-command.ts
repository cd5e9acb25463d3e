import { Command } from "commander";
import { foundOrdersSchema, type OrderSearch, orderSearchSchema } from "@park/domain/orders/office-schema";
import { OperatorError } from "../../operator-error";
import { ordersAsCsv, ordersAsTable, ordersAsTotals } from "../order-text";
import { createStaffClient, serverOption } from "../staff-client";

export const ordersCommand = () =>
  new Command("orders")
    .description("find orders and total them")
    .argument("[query]", "an order number, an e-mail address or a visit date (YYYY-MM-DD); today if left out")
    .option("--sold", "take the date as the day of the sale, not of the visit")
    .option("--csv", "print CSV for a spreadsheet")
    .addOption(serverOption())
    .action(async (query: string | undefined, options: { server: string; sold?: true; csv?: true }) => {
      const search = orderSearchSchema.safeParse(toSearch(query, options.sold));
      if (!search.success) throw new OperatorError(`"${query}" is not an order number, e-mail address or date.`);
      const client = createStaffClient(options.server);
      const { orders } = await client.request("/staff/orders/search", foundOrdersSchema, { json: search.data });

      if (options.csv) process.stdout.write(ordersAsCsv(orders));
      else
        console.log(orders.length > 0 ? `${ordersAsTable(orders)}\n\n${ordersAsTotals(orders)}` : "No orders found.");
    });

function toSearch(query: string | undefined, sold?: true): OrderSearch {
  if (query?.includes("@")) return { by: "email", email: query };
  if (!query || sold || /^\d+[-/.]\d+[-/.]\d+$/.test(query))
    return { by: sold ? "saleDate" : "visitDate", date: query };
  return { by: "number", orderNumber: query };
}
