import { addDays } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAP, TOUCH_SIZE } from "@/constants/layout";
import { useFormat } from "@/hooks/ui/use-format";
import { Card } from "../card";
import { Dialog } from "../dialog";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { LiveText } from "../live-text";
import { Tappable } from "../tappable";
import type { CalendarOptions } from "./calendar-context";
import { MonthCalendar } from "./month-calendar";

/** The chosen day between two arrows, which skip disabled days. Tapping the day opens its month. */
export function DatePicker(options: CalendarOptions & { selected: ParkDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { selected, minDate, maxDate, describeDay, onSelect } = options;

  function neighbor(step: 1 | -1): ParkDate | undefined {
    for (let date = addDays(selected, step); step > 0 ? date <= maxDate : date >= minDate; date = addDays(date, step)) {
      if (date >= minDate && date <= maxDate && !describeDay(date).disabled) return date;
    }
    return undefined;
  }
  const [previous, next] = [neighbor(-1), neighbor(1)];
  const pick = (date: ParkDate) => {
    setOpen(false);
    onSelect(date);
  };

  return (
    <Card style={styles.bar}>
      <IconButton
        repeatable
        icon="chevron-left"
        label={t("common.previousDay")}
        disabled={!previous}
        onPress={() => previous && pick(previous)}
      />
      <Tappable
        label={`${t("common.chooseDate")}, ${format.date(selected)}`}
        onPress={() => setOpen(true)}
        style={styles.day}
      >
        <Icon name="calendar-month-outline" size={20} />
        <LiveText variant="titleMedium" style={styles.label}>
          {`${format.day(selected, "weekday")}, ${format.date(selected, "monthDay")}`}
        </LiveText>
      </Tappable>
      <IconButton
        repeatable
        icon="chevron-right"
        label={t("common.nextDay")}
        disabled={!next}
        onPress={() => next && pick(next)}
      />
      {open && (
        <Dialog title={t("common.chooseDate")} onDismiss={() => setOpen(false)}>
          <MonthCalendar {...options} onSelect={pick} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 0, padding: 2 },
  day: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.small,
  },
  label: { flexShrink: 1 },
});
