import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { boothPhotosAtom } from "@/atoms/booth-atoms";
import { planItems } from "@/atoms/schedule-atoms";
import { sightings } from "@/atoms/recap-atoms";
import { SERVER_URL } from "@/constants/server";
import { RECAP_LIMITS, type RecapCard } from "@park/domain/recap/recap-scene";
import { useParkContent } from "../content/use-content";
import { useKeptImageUris } from "../content/use-image-uri";
import { useParkNow } from "../shell/use-park-now";
import { useFormat } from "../ui/use-format";

/** Lists the days that have a recap, latest first, and builds the card for any of them. */
export function useRecap() {
  const { t } = useTranslation();
  const format = useFormat();
  const { parkInfo, species, schedule } = useParkContent();
  const now = useParkNow();
  const seen = useAtomValue(sightings.allAtom);
  const everSeenIds = new Set(seen.map(({ speciesId }) => speciesId));
  const kept = useKeptImageUris(
    species.flatMap(({ id, imageUrls }) => (everSeenIds.has(id) ? imageUrls.slice(0, 1) : [])),
  );
  const photos = useAtomValue(boothPhotosAtom);
  const cancelledIds = new Set(schedule.filter(({ cancelled }) => cancelled).map(({ id }) => id));
  const watched = useAtomValue(planItems.allAtom)
    .filter(({ scheduleItemId }) => !cancelledIds.has(scheduleItemId))
    .map(({ date, asStarred }) => ({ date, ...asStarred }))
    .filter(({ date, start }) => date < now.date || (date === now.date && start <= now.time))
    .sort((a, b) => a.start.localeCompare(b.start));

  function cardFor(day: ParkDate): RecapCard<string> {
    const onDay = <Memory extends { date: ParkDate }>(memories: Memory[]) =>
      memories.filter(({ date }) => date === day);
    const seenIds = new Set(onDay(seen).map(({ speciesId }) => speciesId));
    const animals = species.filter(({ id }) => seenIds.has(id));
    const titles = onDay(watched).map(({ title }) => title);
    const counts = [
      ["animals", animals.length],
      ["shows", titles.length],
      ["photos", onDay(photos).length],
    ] as const;
    const unlisted = titles.length - RECAP_LIMITS.shows;

    return {
      parkName: parkInfo.name,
      headline: t("recap.headline"),
      date: format.date(day, "full"),
      tally: counts.flatMap(([kind, count]) => (count > 0 ? t(`recap.${kind}`, { count }) : [])).join(" · "),
      shows: titles
        .slice(0, RECAP_LIMITS.shows)
        .concat(unlisted > 0 ? t("recap.moreShows", { count: unlisted }) : [])
        .join(" · "),
      link: SERVER_URL.replace(/^https?:\/\//, ""),
      animals: animals
        .flatMap(({ commonName: name, imageUrls: [url] }) => {
          const picture = url && kept?.get(url);
          return picture ? { name, picture } : [];
        })
        .slice(0, RECAP_LIMITS.animals),
      photos: onDay(photos)
        .slice(0, RECAP_LIMITS.photos)
        .map(({ fileName }) => fileName),
    };
  }

  const dates = [...new Set([...seen, ...watched, ...photos].map(({ date }) => date))].sort().reverse();
  return { isLookingUp: kept === undefined, dates, cardFor };
}
