import { findById } from "@park/domain/content/content-lookup";
import type { LatLng } from "@park/domain/geo/lat-lng";
import type { Fix } from "@park/domain/geo/whereabouts";
import { findRoute, type Route } from "@park/domain/paths/find-route";
import { followRoute } from "@park/domain/paths/follow-route";
import { findMainEntrance, findWalkTarget } from "@park/domain/paths/places";
import type { WalkingNetwork } from "@park/domain/paths/walking-network";
import { useState } from "react";
import { useParkContent } from "../content/use-content";
import type { MapState } from "./map-state";
import { toSpot, type Spot } from "./use-spots";
import type { Visitor } from "./use-visitor";
import { useWalkingNetwork } from "./use-walking-network";

/** Where a walk starts: at the visitor, or at a pin. */
export type Origin = Fix | Spot;

export const isSpot = (origin: Origin): origin is Spot => "id" in origin;

export interface Walk {
  from: Origin;
  destination: Spot;
  /** Where the route leads: the destination, or the place that it is seen from. */
  target: Spot;
  route: Route | null;
}

/** The visitor when they are near enough to walk, and otherwise the entrance. It never prompts. */
export function useDefaultOrigin({ nearbyFix }: Visitor): Origin | undefined {
  const { mapPoints } = useParkContent();
  const entrance = findMainEntrance(mapPoints);
  return nearbyFix ?? (entrance && toSpot(entrance));
}

export function useWalk(request: MapState["walk"], spots: Spot[], visitor: Visitor) {
  const defaultOrigin = useDefaultOrigin(visitor);
  const destination = findById(spots, request?.toId);
  const start = findById(spots, request?.fromId);
  const target = destination && findWalkTarget(destination, spots);
  // A walk to the car starts at the visitor even when they are far from any path.
  const automatic = (destination?.kind === "car" && visitor.fix) || defaultOrigin;
  const from = start ? findWalkTarget(start, spots) : automatic;

  const route = useRoute(from, target);
  return destination && target && from ? ({ from, destination, target, route } satisfies Walk) : undefined;
}

const isSamePosition = (a: LatLng, b: LatLng) => a.lat === b.lat && a.lng === b.lng;

/** Remembers the last route, which the next fix shortens or replaces. */
function useRoute(from: Origin | undefined, to: LatLng | undefined): Route | null {
  const [last, setLast] = useState<{ network: WalkingNetwork; from: Origin; to: LatLng; route: Route | null }>();
  const getNetwork = useWalkingNetwork();
  if (!from || !to) return null;

  const network = getNetwork();
  const previous = last?.network === network && isSamePosition(last.to, to) ? last : undefined;
  if (previous && isSamePosition(previous.from, from)) return previous.route;

  const isUnderWay = previous && !isSpot(previous.from) && !isSpot(from);
  const route = isUnderWay ? followRoute(network, previous.route, from, to) : findRoute(network, from, to);
  setLast({ network, from, to, route });
  return route;
}
