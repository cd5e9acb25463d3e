import type { LatLng } from "../geo/lat-lng";
import type { Omission, Stop, Want } from "./itinerary-schema";

/** A stop that the day could have. One without a position is made wherever the visitor happens to be. */
export type Candidate = Omit<Stop, "position" | "status" | "extraMinutes"> & { position: LatLng | undefined };

/** The visitor's requests that one stop would satisfy, with each time and place at which that stop could be. */
export interface Goal {
  wants: Want[];
  candidates: Candidate[];
  /** Why there are no candidates, if that is so. */
  obstacle?: Extract<Omission["reason"], "notOnMap" | "notShowing" | "cancelled">;
}

export const positionOf = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });
