import { findById } from "@park/domain/content/content-lookup";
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
  const { attractions, mapPoints } = useParkContent();

  return (
    <RowList
      rows={[...attractions].sort((a, b) => a.name.localeCompare(b.name))}
      renderRow={(attraction) => (
        <RowCard
          title={attraction.name}
          details={[findById(mapPoints, attraction.mapPointId)?.name, formatAttractionHours(attraction)]}
          leading={<Thumbnail url={attraction.imageUrl} icon="ferris-wheel" />}
          onPress={() => navigation.navigate("Attraction", { id: attraction.id })}
        />
      )}
      empty={<EmptyView icon="ferris-wheel" title={t("sights.noAttractions")} />}
    />
  );
}
