import type { ParkEvent } from "@park/domain/content/content-schema";
import { eventsFrom, runsOn } from "@park/domain/content/event-days";
import { DAYS_AHEAD } from "@park/domain/time/opening-hours";
import { addDays } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { MonthCalendar } from "../ui/calendar/month-calendar";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { Thumbnail } from "../ui/park-image";
import { RowCard } from "../ui/row-card";
import { RowList } from "../ui/row-list";
import { Section } from "../ui/section";

export function EventsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { events } = useParkContent();
  const today = useParkNow().date;
  const [chosen, setChosen] = useState(today);
  const day = chosen < today ? today : chosen;

  // The list is sorted by first day, so events that are already running on the chosen day come first.
  const listed = eventsFrom(events, day);
  const firstLater = listed.find((event) => !runsOn(event, day));

  function describeDay(date: ParkDate) {
    const count = events.filter((event) => runsOn(event, date)).length;
    return count > 0 ? { dotted: true, note: t("events.count", { count }) } : {};
  }

  return (
    <RowList
      rows={listed}
      header={
        <View style={styles.header}>
          <Card style={styles.calendar}>
            <MonthCalendar
              today={today}
              selected={day}
              minDate={today}
              maxDate={addDays(today, DAYS_AHEAD)}
              describeDay={describeDay}
              onSelect={setChosen}
              onMonthChange={setChosen}
            />
          </Card>
          <Section title={format.day(day)}>
            {firstLater && firstLater === listed[0] && <MutedText>{t("events.noneThisDay")}</MutedText>}
          </Section>
        </View>
      }
      renderRow={(event) =>
        event === firstLater ? (
          <Section title={t("events.comingUp")}>
            <EventRow event={event} />
          </Section>
        ) : (
          <EventRow event={event} />
        )
      }
      empty={<MutedText>{t("events.noneThisDay")}</MutedText>}
    />
  );
}

const EventRow = memo(function EventRow({ event: { id, title, startDate, endDate, imageUrl } }: { event: ParkEvent }) {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <RowCard
      title={title}
      details={[format.dateRange(startDate, endDate)]}
      leading={<Thumbnail url={imageUrl} icon="calendar-star" />}
      onPress={() => navigation.navigate("Event", { id })}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: GAP.medium },
  calendar: { padding: GAP.tiny, gap: 0 },
});
