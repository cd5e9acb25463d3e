import type { ParkDate } from "@park/domain/time/time-schema";
import { createContext, type ReactNode, use } from "react";

export interface DayState {
  disabled?: boolean;
  dotted?: boolean;
  /** One short word beneath the number. */
  caption?: string;
  /** Read out after the date: why it is disabled, or what the dot means. */
  note?: string;
}

export interface CalendarOptions {
  today: ParkDate;
  selected: ParkDate | undefined;
  minDate: ParkDate;
  maxDate: ParkDate;
  describeDay: (date: ParkDate) => DayState;
  onSelect: (date: ParkDate) => void;
  /** Explains the dots and captions, beneath the month. */
  legend?: ReactNode;
}

/** A context, because the library memoizes its day cells and would not pass them new props. */
export const CalendarContext = createContext<CalendarOptions | undefined>(undefined);

export function useCalendar(): CalendarOptions {
  const options = use(CalendarContext);
  if (!options) throw new Error("A calendar day needs a MonthCalendar above it.");
  return options;
}
