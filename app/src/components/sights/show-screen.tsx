import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlaces } from "@/hooks/content/use-places";
import { useShowTimes } from "@/hooks/content/use-show-times";
import { DetailPage } from "../detail/detail-page";
import { FindOnMapAction } from "../detail/find-on-map-action";
import { GoneView } from "../gone-view";
import { WantToSeeAction } from "../itinerary/want-to-see-action";
import { Notice } from "../notice";
import { ScheduleRow } from "../schedule/schedule-row";
import { Section } from "../section";
import { ShareAction } from "../sharing/share-action";

export function ShowScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const show = findById(useParkContent().shows, route.params.id);
  const times = useShowTimes(route.params.id);
  const { places, whereFact } = usePlaces(show ? [show.mapPointId] : []);
  if (!show) return <GoneView />;

  return (
    <DetailPage
      title={show.title}
      imageUrls={[show.imageUrl]}
      facts={[{ label: t("sights.duration"), value: t("common.minutes", { count: show.durationMin }) }, whereFact]}
      actions={
        <>
          <FindOnMapAction places={places} />
          <WantToSeeAction kind="show" id={show.id} />
          <ShareAction kind="show" id={show.id} />
        </>
      }
      description={show.description}
    >
      <Section title={t("sights.timesToday")}>
        {times.length === 0 && <Notice icon="calendar-blank-outline" text={t("sights.noShowsToday")} />}
        {times.map((item) => (
          <ScheduleRow key={item.id} item={item} />
        ))}
      </Section>
    </DetailPage>
  );
}
