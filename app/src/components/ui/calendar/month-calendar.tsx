import type { ParkDate } from "@park/domain/time/time-schema";
import moment from "moment";
import { startTransition, useDeferredValue, useState } from "react";
import type { DateData } from "react-native-calendars";
// The package's root would add its agenda and timeline, and all of lodash.
import Calendar from "react-native-calendars/src/calendar";
import { CalendarDay } from "./calendar-day";
import { CalendarContext, type CalendarOptions, useCalendar } from "./calendar-context";
import { CalendarHeader } from "./calendar-header";

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function Day({ date }: { date?: DateData }) {
  const calendar = useCalendar();
  return date ? <CalendarDay date={date.dateString} {...calendar} /> : null;
}

/** A month of park dates. Days and header are our own, because the library's know only the phone's "today". */
export function MonthCalendar({
  opensOn,
  onMonthChange,
  ...options
}: CalendarOptions & { opensOn?: ParkDate; onMonthChange?: (firstDay: ParkDate) => void }) {
  const [month, setMonth] = useState(() => firstOfMonth(opensOn ?? options.selected ?? options.today, 0));
  // Deferred, so that the month's name changes at once while its days are still being drawn.
  const drawnMonth = useDeferredValue(month);

  const turn = (months: number) => {
    const next = firstOfMonth(month, months);
    setMonth(next);
    startTransition(() => onMonthChange?.(next));
  };

  return (
    <CalendarContext value={options}>
      <CalendarHeader
        month={month}
        onPrevious={month > options.minDate ? () => turn(-1) : undefined}
        onNext={firstOfMonth(month, 1) <= options.maxDate ? () => turn(1) : undefined}
      />
      <Calendar
        key={drawnMonth}
        current={drawnMonth}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={Day}
        theme={THEME}
        style={FLUSH}
      />
      {options.legend}
    </CalendarContext>
  );
}

const FLUSH = { paddingLeft: 0, paddingRight: 0 };
const NoHeader = () => null;

function firstOfMonth(date: ParkDate, monthsOn: number): ParkDate {
  return moment.utc(date).startOf("month").add(monthsOn, "months").format("YYYY-MM-DD");
}
