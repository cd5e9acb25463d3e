import { PLAIN_FORMAT } from "@park/domain/text/format";
import { toParkMoment } from "@park/domain/time/park-time";
import type { Preview, PreviewedChange } from "../../publishing/publishing-schema";
import { count, printable } from "../shared/order-text";

/** A first publish adds hundreds of rows. What would be lost is always shown in full. */
const MOST_SHOWN_OF_A_KIND = 10;
const ACTIONS = [
  { action: "added", heading: "Will be added", undo: "bring back" },
  { action: "changed", heading: "Will be changed", undo: "change back" },
  { action: "removed", heading: "Will be removed", undo: "remove" },
] as const;

const withAction = (wanted: PreviewedChange["action"], changes: PreviewedChange[]) =>
  changes.filter(({ action }) => action === wanted);
const quoted = (text: string) => printable(JSON.stringify(text));

/** The preview for a person to read, with what matters most at the end, beside the question. */
export function describePreview(
  { changes, undoing, soldDaysClosed, overCapacity }: Preview,
  timeZone: string,
): string[] {
  return [
    ...ACTIONS.flatMap(({ action, heading }) => {
      const byKind = groupBy(withAction(action, changes), ({ kind }) => kind);
      const lines = [...byKind.values()].map(describeAll);
      return section(heading, action === "removed" ? lines.flat() : lines.flatMap(shortened));
    }),
    ...[...groupBy(undoing, (change) => describeUndone(change, timeZone))].flatMap(([publication, undone]) =>
      section(
        `Is this an old copy? It would UNDO ${publication}`,
        ACTIONS.flatMap(({ action, undo }) => describeAll(withAction(action, undone)).map((line) => `${undo} ${line}`)),
      ),
    ),
    ...section(
      "Lowering a capacity below what is already sold. This stops sales and voids nothing, so sold tickets stay valid",
      overCapacity.map(({ date, ticketType, sold, capacity }) => {
        const what = ticketType === undefined ? "" : `, ${quoted(ticketType)}`;
        return `${PLAIN_FORMAT.date(date, "monthDay")}${what}: ${sold} sold, capacity ${capacity}`;
      }),
    ),
    ...section(
      "Closing days that have tickets sold, which this does not refund",
      soldDaysClosed.map(({ date, orders }) => `${PLAIN_FORMAT.date(date, "monthDay")}: ${count(orders, "order")}`),
    ),
  ];
}

/** What a person must agree to before this is published, if anything. */
export function questionFor({ changes, undoing, soldDaysClosed }: Preview): string | undefined {
  const removed = withAction("removed", changes).length;
  const risks = [
    removed > 0 && `removes ${count(removed, "item")}`,
    undoing.length > 0 && "undoes an earlier publish",
    soldDaysClosed.length > 0 && `closes ${count(soldDaysClosed.length, "day")} with tickets sold`,
  ].filter((risk) => risk !== false);
  return risks.length > 0 ? `This ${new Intl.ListFormat("en-US").format(risks)}.` : undefined;
}

function section(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [`${heading}:`, ...lines.map((line) => `  ${line}`), ""] : [];
}

function describeUndone({ publisher, publishedAt }: Preview["undoing"][number], timeZone: string): string {
  const when = PLAIN_FORMAT.dateTime(toParkMoment(Date.parse(publishedAt), timeZone));
  return `what ${publisher ? quoted(publisher) : "a colleague"} published on ${when}`;
}

function describeAll(changes: PreviewedChange[]): string[] {
  const days = changes.filter(({ kind }) => kind === "day");
  const others = changes.filter(({ kind }) => kind !== "day");
  return [
    ...[...groupBy(days, describeFields)].map(([fields, alike]) => `opening on ${describeDays(alike)}${fields}`),
    ...others.map((change) => `${change.kind} ${quoted(change.name)}${describeFields(change)}`),
  ];
}

function describeDays(days: PreviewedChange[]): string {
  const dates = days.map(({ name }) => PLAIN_FORMAT.date(name, "monthDay"));
  return dates.length <= 3 ? dates.join(" and ") : `${dates.length} days between ${dates[0]} and ${dates.at(-1)}`;
}

function describeFields({ fields }: PreviewedChange): string {
  const words = fields.map(({ name, before, after }) =>
    before === undefined || after === undefined ? name : `${name} from ${quoted(before)} to ${quoted(after)}`,
  );
  return words.length > 0 ? `: ${words.join(", ")}` : "";
}

function shortened(lines: string[]): string[] {
  const unshown = lines.length - MOST_SHOWN_OF_A_KIND;
  return unshown > 1 ? [...lines.slice(0, MOST_SHOWN_OF_A_KIND), `…and ${unshown} more of these`] : lines;
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
