import type { LatLng } from "@park/domain/geo/lat-lng";
import { createPlaceSearch, rankByWalk } from "@park/domain/map/place-search";
import { useTranslation } from "react-i18next";
import { useParkContent } from "../content/use-content";
import type { Spot } from "./use-spots";
import { useWalkingNetwork } from "./use-walking-network";

export interface SpotMatch {
  spot: Spot;
  /** On foot, and Infinity where no path leads. */
  meters: number;
  /** The species that the query found there. */
  speciesName?: string;
}

/** The spots that match a query, nearest first. */
export function useSpotMatches(spots: Spot[], from: LatLng | undefined, query: string): SpotMatch[] {
  const { ranked, search } = useSpotIndex(spots, from);
  const matches = search(query);

  return ranked
    .filter(({ place }) => place.kind !== "dropped" && matches.has(place.id))
    .map(({ place, meters }) => ({ spot: place, meters, ...matches.get(place.id) }));
}

/** A separate hook, so that React Compiler does not measure every walk again on each keystroke. */
function useSpotIndex(spots: Spot[], from: LatLng | undefined) {
  const { t } = useTranslation();
  const getNetwork = useWalkingNetwork();
  const { species } = useParkContent();
  return {
    ranked: from ? rankByWalk(getNetwork(), spots, from) : [],
    search: createPlaceSearch(spots, species, ({ place }) => (place ? t(`map.searchWords.${place.category}`) : "")),
  };
}
