import { Command } from "commander";
import { subscriberListSchema } from "@park/domain/subscriptions/subscription-schema";
import { toCsv } from "../shared/csv";
import { createStaffClient, serverOption } from "../shared/staff-client";

const COLUMNS = ["email", "firstName", "consentedAt", "unsubscribeUrl"] as const;

export const subscribersCommand = () =>
  new Command("subscribers")
    .description("print the mailing list as CSV, with each person's unsubscribe link")
    .addOption(serverOption())
    .action(async ({ server }: { server: string }) => {
      const { subscribers } = await createStaffClient(server).request("/staff/subscribers", subscriberListSchema);
      process.stdout.write(toCsv([[...COLUMNS], ...subscribers.map((row) => COLUMNS.map((column) => row[column]))]));
    });
