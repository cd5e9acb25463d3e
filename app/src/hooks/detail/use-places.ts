import { findById } from "@park/domain/content/content-lookup";
import { useTranslation } from "react-i18next";
import { describePlace } from "@/utils/describe-place";
import { useParkContent } from "../content/use-content";

/** The places with these ids, and the fact that tells a visitor where to find `subject`. */
export function usePlaces(ids: string[], subject = "") {
  const { t } = useTranslation();
  const { mapPoints } = useParkContent();
  const places = ids.flatMap((id) => findById(mapPoints, id) ?? []);
  const value = places.map((place) => describePlace(place, subject, mapPoints)).join("\n") || t("sights.noPlace");
  return { places, whereFact: { label: t("sights.where"), value } };
}
