import { Command } from "commander";
import { type Subscriber, subscriberListSchema } from "@park/domain/subscriptions/subscription-schema";
import { type CsvColumns, printCsv } from "../shared/csv";
import { createStaffClient, serverOption } from "../shared/staff-client";

const COLUMNS: CsvColumns<Subscriber> = {
  email: (subscriber) => subscriber.email,
  firstName: (subscriber) => subscriber.firstName,
  consentedAt: (subscriber) => subscriber.consentedAt,
  unsubscribeUrl: (subscriber) => subscriber.unsubscribeUrl,
};

export const subscribersCommand = () =>
  new Command("subscribers")
    .description("print the mailing list as CSV, with each person's unsubscribe link")
    .addOption(serverOption())
    .action(({ server }: { server: string }) =>
      printCsv(COLUMNS, createStaffClient(server).list("/staff/subscribers", subscriberListSchema, "subscribers")),
    );
