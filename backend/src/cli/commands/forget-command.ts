import { Command } from "commander";
import { forgottenSchema } from "@park/domain/orders/office-schema";
import { emailSchema } from "@park/domain/people/contact-schema";
import { OperatorError } from "../../operator-error";
import { findOrders } from "../shared/order-search";
import { count, ordersAsTable } from "../shared/order-text";
import { createStaffClient, serverOption } from "../shared/staff-client";
import { confirmOrStop } from "../shared/terminal";

export const forgetCommand = () =>
  new Command("forget")
    .description("erase a person's name and address from orders and subscribers; amounts and codes stay")
    .argument("<email>")
    .option("-y, --yes", "do not ask first")
    .addOption(serverOption())
    .action(async (email: string, { server, yes }: { server: string; yes?: true }) => {
      if (!emailSchema.safeParse(email).success) throw new OperatorError(`"${email}" is not an e-mail address.`);
      const client = createStaffClient(server);
      if (!yes) {
        const orders = await findOrders(client, { by: "email", email });
        if (orders.length > 0) console.log(ordersAsTable(orders));
        const question =
          `This erases ${email} from ${count(orders.length, "order")} and the mailing list, for good. ` +
          "Their tickets still admit, but Find my tickets will not bring them back.";
        await confirmOrStop(question, "erase", "Nothing was erased.");
      }

      const { orders, subscriptions } = await client.request("/staff/forget", forgottenSchema, { json: { email } });
      if (orders + subscriptions === 0) return console.log(`No order or subscription has the address ${email}.`);
      console.log(`Erased ${email} from ${count(orders, "order")} and ${count(subscriptions, "subscription")}.`);
      if (orders > 0) console.log("The card processor keeps its own record of each payment, with the address.");
    });
