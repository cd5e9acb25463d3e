import type { ParkEvent } from "@park/domain/content/content-schema";
import { eventsFrom, eventsOn } from "@park/domain/content/event-days";
import { DAYS_AHEAD } from "@park/domain/time/opening-hours";
import { addDays } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/use-park-now";
import { formatDateRange, formatDay } from "@/utils/format-date";
import { MonthCalendar } from "../calendar/month-calendar";
import { Card } from "../card";
import { MutedText } from "../muted-text";
import { Thumbnail } from "../park-image";
import { RowCard } from "../row-card";
import { Screen } from "../screen";
import { Section } from "../section";

const COMING_UP_COUNT = 5;

export function EventsScreen() {
  const { t } = useTranslation();
  const { events } = useParkContent();
  const today = useParkNow().date;
  const [chosen, setChosen] = useState(today);
  const day = chosen < today ? today : chosen;
  const running = eventsOn(events, day);
  const comingUp = eventsFrom(events, day).slice(running.length, running.length + COMING_UP_COUNT);

  function describeDay(date: ParkDate) {
    const count = eventsOn(events, date).length;
    return count > 0 ? { dotted: true, note: t("events.count", { count }) } : {};
  }

  return (
    <Screen>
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
      <Section title={formatDay(day, today)}>
        {running.length === 0 && <MutedText>{t("events.noneThisDay")}</MutedText>}
        <EventRows events={running} />
      </Section>
      {comingUp.length > 0 && (
        <Section title={t("events.comingUp")}>
          <EventRows events={comingUp} />
        </Section>
      )}
    </Screen>
  );
}

function EventRows({ events }: { events: ParkEvent[] }) {
  const navigation = useNavigation();
  return events.map(({ id, title, startDate, endDate, imageUrl }) => (
    <RowCard
      key={id}
      title={title}
      details={[formatDateRange(startDate, endDate)]}
      leading={<Thumbnail url={imageUrl} icon="calendar-star" />}
      onPress={() => navigation.navigate("Event", { id })}
    />
  ));
}

const styles = StyleSheet.create({
  calendar: { padding: GAP.tiny, gap: 0 },
});
