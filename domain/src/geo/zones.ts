import { isPointInPolygon } from "geolib";
import type { ParkArea } from "../content/park-info-schema";
import type { LatLng } from "./lat-lng";

/** The name of the themed zone whose outline holds this point. */
export function findZoneName(point: LatLng, areas: readonly ParkArea[]): string | undefined {
  return areas.find(({ kind, rings: [outline] }) => kind === "zone" && outline && isPointInPolygon(point, outline))
    ?.name;
}
