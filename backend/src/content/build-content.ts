import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { ParkContent } from "@park/domain/content/sync-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import { isSameJson } from "./content-changes";
import { currentNotice, expandEvents, expandHours, expandSchedule } from "./park-calendar";
import type { ParkSource } from "./park-source";

interface BuildSettings {
  today: ParkDate;
  payment: PaymentSetup;
  /** The time to stamp on species that differ from those in `previous`. */
  updatedAt: string;
  previous: ParkContent | undefined;
}

/** What visitors see of a park on one day. */
export function buildContent(source: ParkSource, { today, payment, updatedAt, previous }: BuildSettings): ParkContent {
  const { info, hours, timetable, changes, events, species, ...unchanging } = source;
  const openDays = expandHours(hours, today);
  const previousSpecies = new Map(previous?.species.map((row) => [row.id, row]));
  return {
    ...unchanging,
    species: species.map((row) => {
      const before = previousSpecies.get(row.id);
      return before && isSameJson(before, { ...row, updatedAt: before.updatedAt }) ? before : { ...row, updatedAt };
    }),
    ticketTypes: source.ticketTypes.map(({ capacity: _keptOnServer, ...type }) => type),
    schedule: expandSchedule({ timetable, changes }, openDays),
    events: expandEvents(events, today),
    parkInfo: { ...info, notice: currentNotice(info.notice, today), openDays, payment },
  };
}
