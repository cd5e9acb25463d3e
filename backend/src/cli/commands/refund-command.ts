import { Command } from "commander";
import { officeOrderSchema, type RefundStatus } from "@park/domain/orders/office-schema";
import { formatMoney } from "@park/domain/orders/pricing";
import { count } from "../shared/order-text";
import { createStaffClient, serverOption } from "../shared/staff-client";

const OUTCOMES: Record<RefundStatus, string> = {
  succeeded: "is refunded",
  pending: "is being refunded; the card processor has not finished yet",
  requested: "will be refunded; the card processor did not answer, and the server keeps asking",
  failed: "could NOT be refunded; look at the payment in the card processor's dashboard, then try again",
};

export const refundCommand = () =>
  new Command("refund")
    .description("void an order's tickets and return its money; safe to repeat")
    .argument("<order-number>")
    .addOption(serverOption())
    .action(async (orderNumber: string, { server }: { server: string }) => {
      const order = await createStaffClient(server).request("/staff/refunds", officeOrderSchema, {
        json: { orderNumber },
      });
      const refundStatus = order.refundStatus ?? "failed";
      console.log(`Order ${order.orderNumber} (${formatMoney(order.totalMinor)}) ${OUTCOMES[refundStatus]}.`);
      if (order.admitted > 0) console.log(`${count(order.admitted, "person", "people")} had already entered on it.`);
      if (refundStatus === "failed") process.exitCode = 1;
    });
