import type { ParkDate } from "../time/time-schema";
import type { ScheduleItem } from "./content-schema";

/** A schedule item without its date. Its id is stored as the parts before and after the date. */
type Slot = Omit<ScheduleItem, "id" | "date"> & { idAroundDate: string[] };

/**
 * A year's schedule stored as each distinct slot and the days on which it is held, at about a hundredth of the size.
 */
export interface FoldedSchedule {
  dates: ParkDate[];
  /** `heldOn` has a character for each of `dates`: 1 where the slot is held. */
  slots: { slot: Slot; heldOn: string }[];
}

export function foldSchedule(schedule: readonly ScheduleItem[]): FoldedSchedule {
  const repeats = new Map<string, { slot: Slot; days: Set<string> }>();
  for (const { id, date, ...rest } of schedule) {
    const slot = { idAroundDate: id.split(date), ...rest };
    const key = JSON.stringify(slot);
    const repeat = repeats.get(key) ?? { slot, days: new Set() };
    repeat.days.add(date);
    repeats.set(key, repeat);
  }

  const dates = [...new Set(schedule.map(({ date }) => date))];
  const slots = [...repeats.values()].map(({ slot, days }) => ({
    slot,
    heldOn: dates.map((date) => Number(days.has(date))).join(""),
  }));
  return { dates, slots };
}

export function unfoldSchedule({ dates, slots }: FoldedSchedule): ScheduleItem[] {
  return slots.flatMap(({ slot: { idAroundDate, ...rest }, heldOn }) =>
    dates.filter((_, day) => heldOn[day] === "1").map((date) => ({ ...rest, id: idAroundDate.join(date), date })),
  );
}
