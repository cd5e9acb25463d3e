import { findById, scheduleOn } from "@park/domain/content/content-lookup";
import type { Stop } from "@park/domain/planner/itinerary-schema";
import { foldForSearch } from "@park/domain/text/search-text";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { IconName } from "@/constants/fonts";
import { stopTitle } from "@/utils/planner-text";
import { useParkContent } from "../content/use-content";

const ICONS: Record<Stop["kind"], IconName> = {
  starred: "star",
  meeting: "account-multiple",
  show: "drama-masks",
  animal: "paw",
  attraction: "ferris-wheel",
  place: "map-marker",
  lunch: "silverware-fork-knife",
};

export function useStopLook(date: ParkDate, stop: Stop) {
  const { mapPoints, schedule, shows } = useParkContent();
  const place = findById(mapPoints, stop.placeId);
  const show = findById(shows, findById(scheduleOn(schedule, date), stop.id)?.showId);
  const title = stopTitle(stop);
  const names = new Set([...stop.covers.map(({ name }) => name), place?.name]);

  return {
    title,
    icon: ICONS[stop.kind],
    imageUrl: show?.imageUrl ?? place?.imageUrl,
    /** The names of what is seen there and of its place, except those that the title already contains. */
    subtitle: [...names].filter((name) => name && !foldForSearch(title).includes(foldForSearch(name))).join(", "),
  };
}
