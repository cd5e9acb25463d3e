import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { usePlanEntries } from "@/hooks/schedule/use-plan-entries";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { EmptyView } from "../ui/empty-view";
import { IconTile } from "../ui/icon-tile";
import { ItinerarySection } from "../planner/itinerary-section";
import { RowCard } from "../ui/row-card";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { SharePlanButton } from "../sharing/share-plan-button";
import { PlanRow } from "./plan-row";
import { ReminderNote } from "./reminder-note";

interface Props {
  date: ParkDate;
  /** The entry that a reminder or Home opened. It comes first, since a long day would push it out of sight. */
  openedId: string | undefined;
  onPickDate: (date: ParkDate) => void;
}

export function MyPlan({ date, openedId, onPickDate }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useParkNow();
  const plan = usePlanEntries();
  const entriesOn = (day: ParkDate) => plan.filter((entry) => entry.date === day);
  const entries = entriesOn(date);
  const opened = entries.find(({ id }) => id === openedId);
  const others = entries.filter((entry) => entry !== opened);

  const otherDays = [...new Set(plan.map((entry) => entry.date))].filter((day) => day !== date);
  const daysAheadFirst = [
    ...otherDays.filter((day) => day >= now.date),
    ...otherDays.filter((day) => day < now.date).reverse(),
  ];

  return (
    <Screen>
      {opened && (
        <Section title={t("schedule.upNext")}>
          <PlanRow entry={opened} plan={plan} now={now} />
        </Section>
      )}
      <ItinerarySection date={date} />
      {others.length > 0 && (
        <Section title={t(opened ? "schedule.alsoPlanned" : "schedule.planned")}>
          {others.map((entry) => (
            <PlanRow key={entry.id} entry={entry} plan={plan} now={now} />
          ))}
        </Section>
      )}
      {entries.length === 0 ? (
        <EmptyView icon="star-outline" title={t("schedule.emptyPlan")} />
      ) : (
        date >= now.date && (
          <>
            <SharePlanButton date={date} />
            <ReminderNote />
          </>
        )
      )}
      {otherDays.length > 0 && (
        <Section title={t("schedule.otherDays")}>
          {daysAheadFirst.map((day) => (
            <RowCard
              key={day}
              title={format.day(day)}
              details={[t("schedule.itemCount", { count: entriesOn(day).length })]}
              leading={<IconTile icon="calendar-star" tone={day < now.date ? "neutral" : "primary"} />}
              onPress={() => onPickDate(day)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
