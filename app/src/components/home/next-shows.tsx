import { findById, scheduleOn } from "@park/domain/content/content-lookup";
import { visitableDays } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useParkNow } from "@/hooks/use-park-now";
import { formatDay } from "@/utils/format-date";
import { entryPlace } from "@/utils/plan-entry-text";
import { Button } from "../button";
import { MutedText } from "../muted-text";
import { Thumbnail } from "../park-image";
import { RowCard } from "../row-card";
import { Section } from "../section";

const SHOW_COUNT = 3;
const DAYS_TO_SEARCH = 7;

export function NextShows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const content = useParkContent();
  const now = useParkNow();

  const showsOn = (date: ParkDate) =>
    scheduleOn(content.schedule, date).filter(({ type, cancelled }) => type === "show" && !cancelled);
  const shows = visitableDays(content.parkInfo.openDays, now)
    .slice(0, DAYS_TO_SEARCH)
    .flatMap(({ date }) => showsOn(date))
    .filter(({ date, start }) => date > now.date || start >= now.time)
    .slice(0, SHOW_COUNT);

  return (
    <Section
      title={t("home.nextShows")}
      action={<Button kind="text" label={t("home.seeAll")} onPress={() => openTab({ screen: "Schedule" })} />}
    >
      {shows[0]?.date !== now.date && (
        <MutedText>{t(showsOn(now.date).length > 0 ? "home.noMoreShows" : "schedule.noShowsToday")}</MutedText>
      )}
      {shows.map(({ id, title, date, start, showId, mapPointId }) => (
        <RowCard
          key={id}
          title={title}
          details={[`${formatDay(date, now.date, "short")}, ${start}`, entryPlace({ mapPointId }, content)]}
          leading={<Thumbnail url={findById(content.shows, showId)?.imageUrl} icon="drama-masks" />}
          onPress={() =>
            showId ? navigation.navigate("Show", { id: showId }) : openTab({ screen: "Schedule", params: { date } })
          }
        />
      ))}
    </Section>
  );
}
