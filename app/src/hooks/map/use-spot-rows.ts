import type { LatLng } from "@park/domain/geo/lat-lng";
import { createPlaceSearch, rankByWalk } from "@park/domain/map/place-search";
import type { WalkingNetwork } from "@park/domain/paths/walking-network";
import { useTranslation } from "react-i18next";
import { formatWalk } from "@/utils/format-walk";
import { useParkContent } from "../content/use-content";
import type { Spot } from "./use-spots";

/** The spots that match a query, nearest first, each with the lines that the list shows under its name. */
export function useSpotRows(spots: Spot[], network: WalkingNetwork, from: LatLng | undefined, query: string) {
  const { t } = useTranslation();
  const { ranked, search } = useSpotIndex(spots, network, from);
  const matches = search(query);

  return ranked
    .filter(({ place }) => place.kind !== "dropped" && matches.has(place.id))
    .map(({ place: spot, meters }) => {
      const speciesName = matches.get(spot.id)?.speciesName;
      const walk = meters === Infinity ? t("map.walk.noRoute") : formatWalk(meters);
      const kind = t(`map.kind.${spot.kind}`);
      const lives = speciesName && t("map.list.livesHere", { species: speciesName });
      return { spot, details: [meters < 1 ? kind : `${kind} · ${walk}`, lives] };
    });
}

/** A hook of its own, so that typing does not measure every walk again. */
function useSpotIndex(spots: Spot[], network: WalkingNetwork, from: LatLng | undefined) {
  const { t } = useTranslation();
  const { species } = useParkContent();
  return {
    ranked: from ? rankByWalk(network, spots, from) : [],
    search: createPlaceSearch(spots, species, ({ place }) => (place ? t(`map.searchWords.${place.category}`) : "")),
  };
}
