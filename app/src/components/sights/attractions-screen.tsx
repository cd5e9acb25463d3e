import { findById } from "@park/domain/content/content-lookup";
import type { Attraction } from "@park/domain/content/content-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useFormat } from "@/hooks/ui/use-format";
import { describePlace } from "@/utils/describe-place";
import { formatAttractionHours } from "@/utils/format-attraction-hours";
import { EmptyView } from "../ui/empty-view";
import { Thumbnail } from "../ui/park-image";
import { RowCard } from "../ui/row-card";
import { RowList } from "../ui/row-list";

export function AttractionsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { attractions, mapPoints } = useParkContent();

  function locate({ name, mapPointId }: Attraction) {
    const place = findById(mapPoints, mapPointId);
    return place && describePlace(place, name, mapPoints);
  }

  return (
    <RowList
      rows={[...attractions].sort((a, b) => a.name.localeCompare(b.name))}
      renderRow={(attraction) => (
        <RowCard
          title={attraction.name}
          details={[locate(attraction), formatAttractionHours(attraction, format)]}
          leading={<Thumbnail url={attraction.imageUrl} icon="ferris-wheel" />}
          onPress={() => navigation.navigate("Attraction", { id: attraction.id })}
        />
      )}
      empty={<EmptyView icon="ferris-wheel" title={t("sights.noAttractions")} />}
    />
  );
}
