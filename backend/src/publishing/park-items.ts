import { PLAIN_FORMAT } from "@park/domain/text/format";
import type { EntryFrom } from "@park/domain/content/content-schema";
import { formatMoney } from "@park/domain/orders/pricing";
import type { ParkDate } from "@park/domain/time/time-schema";
import moment from "moment";
import { expandCapacities, expandHours, isYearly } from "../content/park-calendar";
import type { ParkSource } from "../content/park-source";

const NO_LIMIT = "unlimited";

/** One thing that the content team edits, in their terms. */
export interface ParkItem {
  /** What makes it the same item in another source. */
  key: string;
  kind: string;
  name: string;
  fields: Record<string, unknown>;
}

/** Everything in a source that still matters on `today`. */
export function listItems(source: ParkSource, today: ParkDate): ParkItem[] {
  const { boundary, boundaryAnnexes, paths, areas, notice, policies = {}, ...settings } = source.info;
  // A show that runs twice a day has the same title on both of its rows.
  const names = new Map(source.timetable.map(({ id, title, start }) => [id, `${title} at ${start}`]));
  const comingChanges = source.changes.filter(({ date }) => isYearly(date) || date >= today);
  const capacities = expandCapacities(source, today);

  return [
    item("file", "park.yaml", { ...settings, notice: notice?.text, "notice until": notice?.until }),
    item("file", "map.geojson", { boundary: [boundary, boundaryAnnexes], paths, areas }),
    item("file", "about.md", { text: source.about.body, images: source.about.imageUrls }),
    ...Object.entries(policies).map(([name, text]) => item("file", `${name}.md`, { text })),
    // Rows of hours have no ids and overrule each other, so what counts is their effect on each day.
    ...expandHours(source.hours, today).map(({ date, open, openTime, closeTime }) =>
      item("day", date, {
        hours: open ? PLAIN_FORMAT.timeRange(openTime, closeTime) : "closed",
        capacity: capacities.days[date] ?? NO_LIMIT,
      }),
    ),
    ...source.timetable.map(({ id, weekdays, ...row }) =>
      item(
        "timetable row",
        id,
        { ...row, weekdays: weekdays.map((day) => moment.weekdaysShort(day)).join("|") },
        names.get(id),
      ),
    ),
    ...comingChanges.map(({ timetableId, date, ...row }) => ({
      ...item("change", `${timetableId} ${date}`, row, `${names.get(timetableId) ?? timetableId} on ${date}`),
      kind: row.cancelled ? "cancellation" : "new time",
    })),
    ...source.ticketTypes.map(({ id, priceMinor, order, capacity, entryFrom, requires, ...row }) =>
      item(
        "ticket type",
        id,
        {
          ...row,
          price: formatMoney(priceMinor),
          position: order + 1,
          capacity: capacity ?? NO_LIMIT,
          entryFrom: entryFrom && asWritten(entryFrom),
          requires: requires?.join("|"),
        },
        row.name,
      ),
    ),
    ...source.species.map(({ id, ...row }) => item("species", id, row, row.commonName)),
    ...source.attractions.map(({ id, ...row }) => item("attraction", id, row, row.name)),
    ...source.shows.map(({ id, ...row }) => item("show", id, row, row.title)),
    ...source.events.map(({ id, ...row }) => item("event", id, row, row.title)),
    ...source.mapPoints.map(({ id, speciesId: _species, attractionId: _attraction, ...row }) =>
      item("place", id, row, row.name),
    ),
    ...source.guide.map(({ id, body, ...row }) => item("guide page", id, { ...row, text: body }, row.title)),
    ...source.boothFrames.map(({ id, ...row }) => item("booth frame", id, row, row.name)),
  ];
}

function asWritten(entryFrom: EntryFrom): string {
  return "time" in entryFrom ? entryFrom.time : `${entryFrom.minutesBeforeClosing} minutes before closing`;
}

function item(kind: string, id: string, fields: ParkItem["fields"], name = id): ParkItem {
  return { key: `${kind}/${id}`, kind, name, fields };
}
