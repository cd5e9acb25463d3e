import { type Species, type SpeciesGroup, speciesGroupSchema } from "@park/domain/content/content-schema";
import { createSpeciesSearch } from "@park/domain/content/species-search";
import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { Button } from "../ui/button";
import { Chip, ChipRow } from "../ui/chip";
import { EmptyView } from "../ui/empty-view";
import { LiveText } from "../ui/live-text";
import { Thumbnail } from "../ui/park-image";
import { SeenCount } from "../recap/seen-count";
import { RowCard } from "../ui/row-card";
import { RowList } from "../ui/row-list";
import { SearchBox } from "../ui/search-box";

// These are separate hooks so that React Compiler caches the search index and the matches separately.
function useSpeciesSearch() {
  return createSpeciesSearch(useParkContent().species);
}

function useMatches(query: string, group: SpeciesGroup | undefined) {
  const search = useSpeciesSearch();
  return search(query, group);
}

export function AnimalsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<SpeciesGroup>();
  // Deferred, so that the search field and the chips update at once and the slower list afterwards.
  const listedQuery = useDeferredValue(query);
  const listedGroup = useDeferredValue(group);
  const filtered = listedQuery !== "" || listedGroup !== undefined;
  const matches = useMatches(listedQuery, listedGroup);

  function showAll() {
    setQuery("");
    setGroup(undefined);
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchBox label={t("animals.search")} value={query} onChangeText={setQuery} />
        <ChipRow>
          {[undefined, ...speciesGroupSchema.options].map((option) => (
            <Chip
              key={option ?? "all"}
              role="radio"
              label={option ? t(`animals.groups.${option}`) : t("animals.all")}
              selected={option === group}
              onPress={() => setGroup(option)}
            />
          ))}
        </ChipRow>
        <LiveText variant="bodySmall">{t("animals.matches", { count: matches.length })}</LiveText>
      </View>
      {/* Each search gets a new list, since a browser does not measure rows again that have only moved. */}
      <SpeciesList key={`${listedGroup} ${listedQuery}`} matches={matches} filtered={filtered} onShowAll={showAll} />
    </>
  );
}

interface ListProps {
  matches: Species[];
  filtered: boolean;
  onShowAll: () => void;
}

function SpeciesList({ matches, filtered, onShowAll }: ListProps) {
  const { t } = useTranslation();
  return (
    <RowList
      rows={matches}
      renderRow={(species) => <SpeciesRow species={species} />}
      header={filtered ? undefined : <SeenCount />}
      empty={
        filtered ? (
          <EmptyView icon="magnify" title={t("animals.noMatch")} hint={t("animals.noMatchHint")}>
            <Button kind="tonal" label={t("animals.showAll")} onPress={onShowAll} />
          </EmptyView>
        ) : (
          <EmptyView icon="paw-outline" title={t("animals.none")} />
        )
      }
    />
  );
}

const SpeciesRow = memo(function SpeciesRow({ species }: { species: Species }) {
  const navigation = useNavigation();
  return (
    <RowCard
      title={species.commonName}
      details={[species.scientificName]}
      leading={<Thumbnail url={species.imageUrls[0]} />}
      onPress={() => navigation.navigate("Species", { id: species.id })}
    />
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingTop: GUTTER, gap: GAP.tiny },
});
