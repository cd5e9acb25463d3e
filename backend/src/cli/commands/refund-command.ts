import { Command, Option } from "commander";
import { OperatorError } from "../../operator-error";
import { refundDay } from "../refunds/refund-day";
import { refundOrder } from "../refunds/refund-order";
import { readDate } from "../shared/date-argument";
import { createStaffClient, serverOption } from "../shared/staff-client";

interface Options {
  server: string;
  tickets?: string[];
  date?: string;
  yes?: true;
}

export const refundCommand = () =>
  new Command("refund")
    .description("void tickets and return their money: a whole order, a part of one, or a whole day")
    .argument("[order-number]")
    .option(
      "--tickets <type=count>",
      "only these tickets, such as child=1 or adult=1,child=2",
      (typed, earlier: string[] = []) => [...earlier, ...typed.split(",")],
    )
    .addOption(
      new Option("--date <date>", "every order for that day (YYYY-MM-DD)").argParser(readDate).conflicts("tickets"),
    )
    .option("-y, --yes", "do not ask first")
    .addOption(serverOption())
    .action((orderNumber: string | undefined, { server, tickets, date, yes }: Options) => {
      if (orderNumber !== undefined && !date) return refundOrder(createStaffClient(server), orderNumber, tickets, yes);
      if (date && orderNumber === undefined) return refundDay(createStaffClient(server), date, yes);
      throw new OperatorError("Give either an order number or --date.");
    });
