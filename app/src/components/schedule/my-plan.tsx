import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { usePlanEntries } from "@/hooks/plan/use-plan-entries";
import { useParkNow } from "@/hooks/use-park-now";
import { REMINDERS_NEED_OPEN_PAGE } from "@/services/notifications";
import { formatDay } from "@/utils/format-date";
import { EmptyView } from "../empty-view";
import { IconTile } from "../icon-tile";
import { ItinerarySection } from "../itinerary/itinerary-section";
import { MutedText } from "../muted-text";
import { RowCard } from "../row-card";
import { Section } from "../section";
import { SharePlanButton } from "../sharing/share-plan-button";
import { PlanRow } from "./plan-row";

interface Props {
  date: ParkDate;
  highlightedId: string | undefined;
  onPickDate: (date: ParkDate) => void;
}

export function MyPlan({ date, highlightedId, onPickDate }: Props) {
  const { t } = useTranslation();
  const today = useParkNow().date;
  const plan = usePlanEntries();
  const entriesOn = (day: ParkDate) => plan.filter((entry) => entry.date === day);
  const entries = entriesOn(date);
  const otherDays = [...new Set(plan.map((entry) => entry.date))].filter((day) => day !== date);

  return (
    <>
      <ItinerarySection date={date} />
      {entries.length === 0 ? (
        <EmptyView icon="star-outline" title={t("schedule.emptyPlan")} />
      ) : (
        <View style={styles.list}>
          {entries.map((entry) => (
            <PlanRow key={entry.id} entry={entry} highlighted={entry.id === highlightedId} />
          ))}
          <MutedText variant="bodySmall">
            {t(REMINDERS_NEED_OPEN_PAGE ? "schedule.remindersInBrowser" : "schedule.remindersOnPhone")}
          </MutedText>
          <SharePlanButton date={date} />
        </View>
      )}
      {otherDays.length > 0 && (
        <Section title={t("schedule.otherDays")}>
          {otherDays.map((day) => (
            <RowCard
              key={day}
              title={formatDay(day, today)}
              details={[t("schedule.itemCount", { count: entriesOn(day).length })]}
              leading={<IconTile icon="calendar-star" />}
              onPress={() => onPickDate(day)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.small },
});
