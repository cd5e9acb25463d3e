import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { sightingId, sightings } from "@/atoms/recap-atoms";
import { useReportedSave } from "@/hooks/ui/use-feedback";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { StripAction } from "../ui/action-strip";

/** Marks a species as seen today. A second tap takes that back, and leaves earlier visits alone. */
export function SeenAction({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation();
  const reportSave = useReportedSave();
  const save = useSetAtom(sightings.saveAtom);
  const remove = useSetAtom(sightings.removeAtom);
  const today = { speciesId, date: useParkNow().date };
  const seen = useAtomValue(sightings.allAtom).filter((sighting) => sighting.speciesId === speciesId);
  const isSeenToday = seen.some(({ date }) => date === today.date);
  const invitation = t(seen.length > 0 ? "recap.seen.again" : "recap.seen.mark");

  return (
    <StripAction
      icon={isSeenToday ? "eye-check" : "eye-outline"}
      label={isSeenToday ? t("recap.seen.today") : invitation}
      onPress={() => reportSave(isSeenToday ? remove(sightingId(today)) : save(today))}
    />
  );
}
