import { scheduleOn } from "@park/domain/content/content-lookup";
import type { Show } from "@park/domain/content/content-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { entryPlace } from "@/utils/schedule-text";
import { EmptyView } from "../ui/empty-view";
import { Thumbnail } from "../ui/park-image";
import { RowCard } from "../ui/row-card";
import { RowList } from "../ui/row-list";

export function ShowsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const content = useParkContent();
  const today = scheduleOn(content.schedule, useParkNow().date).filter(({ cancelled }) => !cancelled);

  function describeTimes(show: Show) {
    const times = today.filter(({ showId }) => showId === show.id).map(({ start }) => format.time(start));
    return times.length > 0 ? t("sights.todayAt", { times: times.join(", ") }) : t("schedule.noShowsToday");
  }

  return (
    <RowList
      rows={[...content.shows].sort((a, b) => a.title.localeCompare(b.title))}
      renderRow={(show) => (
        <RowCard
          title={show.title}
          details={[entryPlace(show, content), describeTimes(show)]}
          leading={<Thumbnail url={show.imageUrl} icon="drama-masks" />}
          onPress={() => navigation.navigate("Show", { id: show.id })}
        />
      )}
      empty={<EmptyView icon="drama-masks" title={t("sights.noShows")} />}
    />
  );
}
