import { findById } from "@park/domain/content/content-lookup";
import type { Attraction } from "@park/domain/content/content-schema";
import { findZoneName } from "@park/domain/geo/zones";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { formatAttractionHours } from "@/utils/format-attraction-hours";
import { EmptyView } from "../empty-view";
import { Thumbnail } from "../park-image";
import { RowCard } from "../row-card";
import { RowList } from "../row-list";

export function AttractionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attractions, mapPoints, parkInfo } = useParkContent();

  // An attraction's place usually bears its own name, so the zone says more.
  function locate({ mapPointId }: Attraction) {
    const place = findById(mapPoints, mapPointId);
    return place && (findZoneName(place, parkInfo.areas) ?? place.name);
  }

  return (
    <RowList
      rows={[...attractions].sort((a, b) => a.name.localeCompare(b.name))}
      renderRow={(attraction) => (
        <RowCard
          title={attraction.name}
          details={[locate(attraction), formatAttractionHours(attraction)]}
          leading={<Thumbnail url={attraction.imageUrl} icon="ferris-wheel" />}
          onPress={() => navigation.navigate("Attraction", { id: attraction.id })}
        />
      )}
      empty={<EmptyView icon="ferris-wheel" title={t("sights.noAttractions")} />}
    />
  );
}
