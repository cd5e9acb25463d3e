import { Command } from "commander";
import { officeOrderSchema } from "@park/domain/orders/office-schema";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import { readDate } from "../shared/date-argument";
import { createStaffClient, serverOption } from "../shared/staff-client";

export const moveCommand = () =>
  new Command("move")
    .description("move an order to another day; no money moves, and it is safe to repeat")
    .argument("<order-number>")
    .argument("<date>", "the new day (YYYY-MM-DD)", readDate)
    .addOption(serverOption())
    .action(async (orderNumber: string, visitDate: string, { server }: { server: string }) => {
      const json = { orderNumber, visitDate };
      const order = await createStaffClient(server).request("/staff/moves", officeOrderSchema, { json });
      console.log(`Order ${order.orderNumber} is now for ${PLAIN_FORMAT.date(visitDate)}. Its code stays the same.`);
    });
