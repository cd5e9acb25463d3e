import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlaces } from "@/hooks/detail/use-places";
import { useFormat } from "@/hooks/ui/use-format";
import { formatAttractionHours } from "@/utils/format-attraction-hours";
import { DetailPage } from "../detail/detail-page";
import { FindOnMapAction } from "../detail/find-on-map-action";
import { GoneView } from "../ui/gone-view";
import { WantToSeeAction } from "../planner/want-to-see-action";
import { Notice } from "../ui/notice";
import { ShareAction } from "../sharing/share-action";

export function AttractionScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const attraction = findById(useParkContent().attractions, route.params.id);
  const { places, whereFact } = usePlaces(attraction ? [attraction.mapPointId] : [], attraction?.name);
  if (!attraction) return <GoneView />;

  const { id, durationMin, accessibility } = attraction;
  return (
    <DetailPage
      title={attraction.name}
      imageUrls={[attraction.imageUrl]}
      facts={[
        { label: t("sights.hours"), value: formatAttractionHours(attraction, format) },
        { label: t("sights.duration"), value: durationMin ? format.duration(durationMin) : undefined },
        whereFact,
      ]}
      actions={
        <>
          <FindOnMapAction places={places} />
          <WantToSeeAction kind="attraction" id={id} />
          <ShareAction kind="attraction" id={id} />
        </>
      }
      description={attraction.description}
    >
      {accessibility !== "" && (
        <Notice icon="wheelchair-accessibility" title={t("sights.accessibility")} text={accessibility} />
      )}
    </DetailPage>
  );
}
