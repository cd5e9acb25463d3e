import { findById } from "@park/domain/content/content-lookup";
import type { MapCategory, MapPoint } from "@park/domain/content/content-schema";
import { createPlane } from "@park/domain/geo/plane";
import { t } from "@/i18n/i18n";

const LANDMARKS: MapCategory[] = ["animal", "show", "food"];

function findLandmark(place: MapPoint, mapPoints: MapPoint[]): MapPoint | undefined {
  const { toPoint } = createPlane(place);
  let nearest: { landmark?: MapPoint; meters: number } = { meters: Infinity };
  for (const landmark of mapPoints) {
    if (landmark.name === place.name || landmark.seenFrom || !LANDMARKS.includes(landmark.category)) continue;
    const { x, y } = toPoint(landmark);
    const meters = Math.hypot(x, y);
    if (meters < nearest.meters) nearest = { landmark, meters };
  }
  return nearest.landmark;
}

/** Says where `subject` is. If its place has the same name as the subject, a nearby place is named. */
export function describePlace(place: MapPoint, subject: string, mapPoints: MapPoint[]): string {
  const viewpoint = findById(mapPoints, place.seenFrom);
  if (viewpoint) return t("sights.seenFrom", { place: place.name, from: viewpoint.name });
  const landmark = place.name === subject ? findLandmark(place, mapPoints) : undefined;
  return landmark ? t("sights.near", { place: landmark.name }) : place.name;
}
