import { PLAIN_FORMAT } from "@park/domain/text/format";
import { toParkMoment } from "@park/domain/time/park-time";
import { randomUUID } from "node:crypto";
import { createInterface } from "node:readline";
import { styleText } from "node:util";
import { Command } from "commander";
import { standingLines } from "@park/domain/orders/ticket-rules";
import { type NotYet, type Scan, scanSchema, type Verdict, verdictSchema } from "@park/domain/orders/gate-schema";
import { count, describeLines, printable } from "../shared/order-text";
import { createStaffClient, ServerRefusal, ServerUnreachable, serverOption } from "../shared/staff-client";

const SCAN_TIMEOUT_MS = 5_000;
/** Staff type a number and a space, then scan: the scanner presses Enter itself. */
const PEOPLE_THEN_TICKET = /^(\d{1,2})\s+(.+)$/;

export const admitCommand = () =>
  new Command("admit")
    .description("the gate: reads ticket codes or order numbers, one a line, and says who may enter")
    .addHelpText("after", '\nTo let in part of a party, start the line with how many: "2 CODE".')
    .addOption(serverOption())
    .action(async ({ server }: { server: string }) => {
      const client = createStaffClient(server, "GATE_TOKEN");
      if (process.stdin.isTTY) console.log('Scan a ticket or type an order number. For two of a party: "2 CODE".');

      // A scan with no answer may have been counted. Sent again under the same id, it gets its first answer.
      const unansweredIds = new Map<string, string>();
      for await (const typed of createInterface({ input: process.stdin })) {
        const line = typed.trim();
        if (!line) continue;
        const scan = readScan(line, unansweredIds.get(line) ?? randomUUID());
        try {
          const verdict: Verdict = scan
            ? await client.request("/gate/scans", verdictSchema, { json: scan, timeoutMs: SCAN_TIMEOUT_MS })
            : { result: "unknown" };
          unansweredIds.delete(line);
          console.log(styleText(verdict.result === "admit" ? "green" : "red", describeVerdict(verdict)));
        } catch (error) {
          if (!scan || !(error instanceof ServerUnreachable || error instanceof ServerRefusal)) throw error;
          unansweredIds.set(line, scan.id);
          console.log(styleText("yellow", `NO ANSWER: scan it again. ${error.message}`));
          process.exitCode = 1;
        }
      }
    });

function readScan(line: string, id: string): Scan | undefined {
  const [, people, ticket = line] = PEOPLE_THEN_TICKET.exec(line) ?? [];
  return scanSchema.safeParse({ id, ticket, people: people && Number(people) }).data;
}

function describeVerdict(verdict: Verdict): string {
  if (verdict.result === "unknown") return "UNKNOWN: not one of this park's tickets";
  const buyer = verdict.buyerName ? ` | check the name: ${printable(verdict.buyerName)}` : "";
  return `${headline(verdict)} | ${describeLines(standingLines(verdict.lines))} | order ${verdict.orderNumber}${buyer}`;
}

const describeNotYet = (notYet: NotYet[]) =>
  notYet.map(({ qty, name, from }) => `${qty} ${name} from ${PLAIN_FORMAT.time(from)}`).join(", ");

function headline(verdict: Exclude<Verdict, { result: "unknown" }>): string {
  switch (verdict.result) {
    case "admit": {
      const toCome = verdict.remaining > 0 ? `, ${verdict.remaining} still to come` : "";
      const later = verdict.notYet ? ` (${describeNotYet(verdict.notYet)})` : "";
      return `ADMIT ${count(verdict.people, "person", "people")}${toCome}${later}`;
    }
    case "too_early": {
      const others = verdict.mayEnter > 0 ? `. Only ${verdict.mayEnter} may enter now, and nobody was counted` : "";
      return `TOO EARLY: ${describeNotYet(verdict.notYet)}${others}`;
    }
    case "day_closed":
      return "PARK CLOSED: nobody enters today. The buyer can choose another day";
    case "too_many":
      return `TOO MANY: only ${verdict.remaining} left on this ticket, and nobody was counted`;
    case "already_used":
      return `ALREADY USED: ${PLAIN_FORMAT.dateTime(toParkMoment(Date.parse(verdict.usedAt), verdict.timeZone))}`;
    case "wrong_day":
      return `WRONG DAY: valid on ${PLAIN_FORMAT.date(verdict.visitDate, "short")}`;
    case "refunded":
      return "REFUNDED";
    case "unpaid":
      return "UNPAID";
  }
}
