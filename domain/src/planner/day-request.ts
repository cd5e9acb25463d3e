import type { ParkContent } from "../content/sync-schema";
import type { LatLng } from "../geo/lat-lng";
import type { ClockTime, ParkDate } from "../time/time-schema";
import type { DayOptions, Wish } from "./itinerary-schema";

export interface MeetingPoint extends LatLng {
  id: string;
  title: string;
  time: ClockTime;
  mapPointId?: string;
}

/** What the visitor has chosen for one date, and the park in which to do it. */
export interface DayChoices {
  park: Pick<ParkContent, "species" | "attractions" | "shows" | "mapPoints" | "schedule">;
  date: ParkDate;
  wishes: Wish[];
  /** The ids of starred schedule items. */
  stars: string[];
  meetings: MeetingPoint[];
}

export interface DayRequest extends DayChoices {
  options: DayOptions;
}
