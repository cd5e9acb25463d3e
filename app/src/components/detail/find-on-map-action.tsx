import type { MapPoint } from "@park/domain/content/content-schema";
import { useTranslation } from "react-i18next";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { StripAction } from "../ui/action-strip";

export function FindOnMapAction({ places }: { places: MapPoint[] }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <StripAction
      icon="map-marker-outline"
      label={t("sights.findOnMap")}
      disabled={places.length === 0}
      onPress={() => openTab({ screen: "Map", params: { focus: places.map(({ id }) => id).join(",") } })}
    />
  );
}
