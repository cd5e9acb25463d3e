import type { MapPoint } from "@park/domain/content/content-schema";
import type { ParkPath } from "@park/domain/content/park-info-schema";
import type { LatLng } from "@park/domain/geo/lat-lng";
import { getDistance } from "geolib";
import type { MapFeature } from "./map-features";
import { rankBy } from "./map-geometry";
import { derivedId, positionOf, type MapPlace } from "./map-places";
import { isClosedToVisitors } from "./osm-tags";
import type { Grounds } from "./park-grounds";

const NEARBY_METERS = 40;

interface Surroundings {
  features: MapFeature[];
  paths: ParkPath[];
  grounds: Grounds;
}

/** Where a visit starts: one of the places, or a new point on a map that has no entrance. */
export function findMainEntrance(places: MapPlace[], { features, paths, grounds }: Surroundings): MapPoint | undefined {
  const entrances = places.filter(({ point }) => point.category === "exit");
  const tagged = entrances.filter(({ feature }) => feature.tags.entrance === "main");
  const [main] = rankBy(tagged, ({ point, feature }) => (feature.chosen ? -1 : grounds.metersToEdge(point)));
  if (main) return main.point;

  const network = largestNetwork(paths, grounds);
  const nearestOnNetwork = (point: LatLng) => rankBy(network, (vertex) => getDistance(vertex, point))[0] ?? point;
  const metersToNetwork = (point: LatLng) => getDistance(point, nearestOnNetwork(point));

  const waysIn = entrances.filter(({ feature }) => feature.tags.entrance !== "exit");
  const usable = waysIn.find(({ point, feature }) => feature.chosen || metersToNetwork(point) <= NEARBY_METERS);
  if (usable) return usable.point;

  const ticketOffices = features.filter(({ tags }) => tags.shop === "ticket");
  const gates = features.filter(
    ({ tags }) => ["gate", "turnstile"].includes(tags.barrier ?? "") && !isClosedToVisitors(tags),
  );
  const hint = [...ticketOffices, ...gates]
    .flatMap((feature) => positionOf(feature) ?? [])
    .find((point) => grounds.metersToEdge(point) <= NEARBY_METERS && metersToNetwork(point) <= NEARBY_METERS);
  const position = hint ? nearestOnNetwork(hint) : (rankBy(network, grounds.metersToEdge)[0] ?? grounds.parts[0]?.[0]);
  return (
    position && { id: derivedId("exit", position), name: "Entrance", category: "exit", ...position, description: "" }
  );
}

/** The points inside the park of the footpaths that reach most of it. Real maps have stray pieces too. */
function largestNetwork(paths: ParkPath[], grounds: Grounds): LatLng[] {
  const keyOf = ({ lat, lng }: LatLng) => `${lat},${lng}`;
  const unvisited = new Set(paths.filter((path) => path.walkable));
  const pathsAt = new Map<string, ParkPath[]>();
  for (const path of unvisited) {
    for (const key of path.points.map(keyOf)) pathsAt.set(key, [...(pathsAt.get(key) ?? []), path]);
  }

  const networks: LatLng[][] = [];
  for (const start of unvisited) {
    const joined = new Set([start]);
    for (const path of joined) {
      unvisited.delete(path);
      for (const neighbour of path.points.flatMap((point) => pathsAt.get(keyOf(point)) ?? [])) joined.add(neighbour);
    }
    networks.push([...joined].flatMap((path) => path.points).filter((point) => grounds.isWithin(0, point)));
  }
  return rankBy(networks, (points) => -points.length)[0] ?? [];
}
