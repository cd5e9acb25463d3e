import type { MapPoint } from "@park/domain/content/content-schema";
import type { ParkSource } from "../../content/park-source";

/** Links each place to the first species and attraction there, and fills a missing text or picture from them. */
export function describePlaces(
  places: MapPoint[],
  { species, attractions, shows }: Pick<ParkSource, "species" | "attractions" | "shows">,
): MapPoint[] {
  const speciesAt = firstAtEachPlace(species, (row) => row.mapPointIds);
  const attractionAt = firstAtEachPlace(attractions, (row) => [row.mapPointId]);
  const showAt = firstAtEachPlace(shows, (row) => [row.mapPointId]);

  return places.map((place) => {
    const animal = speciesAt.get(place.id);
    const attraction = attractionAt.get(place.id);
    const lenders = [place, attraction, animal && { ...animal, imageUrl: animal.imageUrls[0] }, showAt.get(place.id)];
    return {
      ...place,
      description: lenders.find((row) => row?.description)?.description ?? "",
      imageUrl: lenders.find((row) => row?.imageUrl)?.imageUrl,
      speciesId: animal?.id,
      attractionId: attraction?.id,
    };
  });
}

function firstAtEachPlace<Row>(rows: Row[], placeIdsOf: (row: Row) => string[]): Map<string, Row> {
  return new Map(rows.toReversed().flatMap((row) => placeIdsOf(row).map((placeId) => [placeId, row])));
}
