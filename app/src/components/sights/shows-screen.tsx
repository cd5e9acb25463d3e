import { findById } from "@park/domain/content/content-lookup";
import type { Show } from "@park/domain/content/content-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useShowTimes } from "@/hooks/content/use-show-times";
import { EmptyView } from "../empty-view";
import { Thumbnail } from "../park-image";
import { RowCard } from "../row-card";
import { RowList } from "../row-list";

export function ShowsScreen() {
  const { t } = useTranslation();
  const { shows } = useParkContent();
  return (
    <RowList
      rows={[...shows].sort((a, b) => a.title.localeCompare(b.title))}
      renderRow={(show) => <ShowRow show={show} />}
      empty={<EmptyView icon="drama-masks" title={t("sights.noShows")} />}
    />
  );
}

function ShowRow({ show }: { show: Show }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = findById(useParkContent().mapPoints, show.mapPointId);
  const times = useShowTimes(show.id)
    .filter((item) => !item.cancelled)
    .map((item) => item.start)
    .join(", ");

  return (
    <RowCard
      title={show.title}
      details={[place?.name, times ? t("sights.todayAt", { times }) : t("sights.noShowsToday")]}
      leading={<Thumbnail url={show.imageUrl} icon="drama-masks" />}
      onPress={() => navigation.navigate("Show", { id: show.id })}
    />
  );
}
