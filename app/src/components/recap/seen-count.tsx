import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { sightings } from "@/atoms/recap-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";

/** How many of the park's species have been seen, over all visits. */
export function SeenCount() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { species } = useParkContent();
  const seenIds = new Set(useAtomValue(sightings.allAtom).map(({ speciesId }) => speciesId));
  const seen = species.filter(({ id }) => seenIds.has(id)).length;

  return (
    <RowCard
      title={t("recap.count", { seen, total: species.length })}
      details={[t(seen > 0 ? "recap.countAction" : "recap.countHint")]}
      leading={<IconTile icon="eye-check-outline" />}
      onPress={() => navigation.navigate("Recap")}
    />
  );
}
