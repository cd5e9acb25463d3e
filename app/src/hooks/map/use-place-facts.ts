import { scheduleOn } from "@park/domain/content/content-lookup";
import type { MapPoint } from "@park/domain/content/content-schema";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";

/** What is on at a place today, and the species, attraction or show that has a page of its own. */
export function usePlaceFacts(place: MapPoint | undefined) {
  const { schedule, shows } = useParkContent();
  const now = useParkNow();
  if (!place) return {};

  const next = scheduleOn(schedule, now.date).find(
    ({ mapPointId, cancelled, end }) => mapPointId === place.id && !cancelled && end > now.time,
  );
  const showId = next?.showId ?? shows.find(({ mapPointId }) => mapPointId === place.id)?.id;
  const subjects = [
    { kind: "species", screen: "Species", id: place.speciesId },
    { kind: "attraction", screen: "Attraction", id: place.attractionId },
    { kind: "show", screen: "Show", id: showId },
  ] as const;
  const [subject] = subjects.flatMap(({ id, ...rest }) => (id === undefined ? [] : { ...rest, id }));

  return { next: next && { ...next, hasBegun: next.start <= now.time }, subject };
}
