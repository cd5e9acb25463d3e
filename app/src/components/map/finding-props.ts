import type { Dispatch } from "react";
import type { MapAction } from "@/hooks/map/map-state";
import type { Spot } from "@/hooks/map/use-spots";
import type { Origin } from "@/hooks/map/use-walk";

/** What each part of the Map tab needs in order to measure walks and start one. */
export interface FindingProps {
  spots: Spot[];
  /** Absent only in a park without a single place. */
  origin: Origin | undefined;
  dispatch: Dispatch<MapAction>;
}
