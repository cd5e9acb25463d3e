import { Command } from "commander";
import { foundOrdersSchema, type OrderSearch, orderSearchSchema } from "@park/domain/orders/office-schema";
import { OperatorError } from "../../operator-error";
import { readOrderNumber } from "../../orders/order-codes";
import { ordersAsCsv, ordersAsTable, ordersAsTotals } from "../shared/order-text";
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
      const { orders } = await client.request("/staff/orders/search", foundOrdersSchema, { json: search.data });

      if (options.csv) process.stdout.write(ordersAsCsv(orders));
      else if (orders.length === 0) console.log("No orders found.");
      else console.log(`${ordersAsTable(orders)}\n\n${ordersAsTotals(orders)}`);
    });

function toSearch(query: string | undefined, sold?: true): OrderSearch {
  if (query?.includes("@")) return { by: "email", email: query };
  const isDate = !query || sold || /^\d+-\d+-\d+$/.test(query) || !readOrderNumber(query);
  return isDate ? { by: sold ? "saleDate" : "visitDate", date: query } : { by: "number", orderNumber: query };
}
