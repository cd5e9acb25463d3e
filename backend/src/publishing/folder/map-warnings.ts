import { findMainEntrance } from "@park/domain/paths/places";
import { createDistanceFinder } from "@park/domain/paths/walking-distances";
import { createWalkingNetwork } from "@park/domain/paths/walking-network";
import type { ParkMap } from "../map/read-park-map";
import type { Problems } from "./problems";

/** Notes the places to which the app, walking from the entrance, will find no way. */
export function warnAboutMap({ paths, places, placeFeatures }: ParkMap, file: string, problems: Problems): void {
  const entrance = findMainEntrance(places);
  const targets = places.filter((place) => place !== entrance && !place.seenFrom);
  if (!entrance || targets.length === 0) return;
  if (!paths.some((path) => path.walkable)) {
    problems.warn({ file }, "has no footpaths, so no path reaches any place. Add lines tagged highway=footway.");
    return;
  }

  const meters = createDistanceFinder(createWalkingNetwork(paths, { stepFree: false }), targets)(entrance);
  for (const { id, name } of targets.filter((_, index) => meters[index] === Infinity)) {
    const feature = placeFeatures.get(id);
    problems.warn(
      { file, column: feature && `feature ${feature.index + 1} (${id})`, value: name },
      "has no path that reaches it from the entrance. Join its path to the others, or give it a seenFrom.",
    );
  }
}
