import type { MapPoint, Species } from "../content/content-schema";
import type { LatLng } from "../geo/lat-lng";
import { measureBeeline } from "../geo/whereabouts";
import { findWalkTarget } from "../paths/places";
import { createDistanceFinder } from "../paths/walking-distances";
import type { WalkingNetwork } from "../paths/walking-network";
import { createSearchMatcher, foldForSearch } from "../text/search-text";

type Findable = Pick<MapPoint, "id" | "name" | "lat" | "lng" | "seenFrom">;

/** Nearest on foot first, then those that no path reaches (Infinity meters), by their straight distance. */
export function rankByWalk<Place extends Findable>(network: WalkingNetwork, places: Place[], from: LatLng) {
  const targets = places.map((place) => findWalkTarget(place, places));
  const distances = createDistanceFinder(network, targets)(from);
  const straight = ({ place }: { place: Place }) => measureBeeline(from, place).meters;
  return places
    .map((place, index) => ({ place, meters: distances[index] ?? Infinity }))
    .sort((a, b) => (a.meters === b.meters ? straight(a) - straight(b) : a.meters - b.meters));
}

interface PlaceMatch {
  /** The species that the query found there, when the place's own name did not match. */
  speciesName?: string;
}

/** Finds a place by its name, by what its category is called, or by a species that lives there. */
export function createPlaceSearch<Place extends Findable>(
  places: Place[],
  species: Species[],
  categoryWords: (place: Place) => string,
) {
  const entries = [
    ...places.map((place) => ({
      id: place.id,
      text: foldWords(`${place.name} ${categoryWords(place)}`),
      speciesName: undefined,
    })),
    ...species.flatMap(({ commonName, scientificName, mapPointIds }) => {
      const text = foldWords(`${commonName} ${scientificName}`);
      return mapPointIds.map((id) => ({ id, text, speciesName: commonName }));
    }),
  ];

  return (query: string): Map<string, PlaceMatch> => {
    const matches = createSearchMatcher(query);
    const found = new Map<string, PlaceMatch>();
    for (const { id, text, speciesName } of entries) {
      if (!found.has(id) && matches(text)) found.set(id, { speciesName });
    }
    return found;
  };
}

/** Word by word, so that "ape" is not found across "Alpaca pen". */
const foldWords = (text: string) => text.split(" ").map(foldForSearch).join(" ");
