import { findById } from "@park/domain/content/content-lookup";
import type { MapPoint } from "@park/domain/content/content-schema";
import { useTranslation } from "react-i18next";
import { useParkContent } from "./use-content";

/** The places with these ids, and the fact that tells a visitor where they are. */
export function usePlaces(ids: string[]) {
  const { t } = useTranslation();
  const { mapPoints } = useParkContent();
  const places = ids.flatMap((id) => findById(mapPoints, id) ?? []);

  function describe({ name, seenFrom }: MapPoint): string {
    const viewpoint = findById(mapPoints, seenFrom);
    return viewpoint ? t("sights.seenFrom", { place: name, from: viewpoint.name }) : name;
  }

  const value = places.map(describe).join("\n") || t("sights.noPlace");
  return { places, whereFact: { label: t("sights.where"), value } };
}
