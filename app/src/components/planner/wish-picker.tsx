import type { DayChoices } from "@park/domain/planner/day-request";
import type { Wish } from "@park/domain/planner/itinerary-schema";
import { findWishSubject, wishKey } from "@park/domain/planner/wishes";
import { createSearchMatcher, foldForSearch } from "@park/domain/text/search-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useWishes } from "@/hooks/planner/use-wishes";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Button } from "../ui/button";
import { Chip, ChipRow } from "../ui/chip";
import { MutedText } from "../ui/muted-text";
import { SearchBox } from "../ui/search-box";
import { Section } from "../ui/section";
import { WishTile } from "./wish-tile";

const SHELVES = ["chosen", "species", "show", "attraction"] as const;
type Shelf = (typeof SHELVES)[number];
/** The tiles lie in the form's own scroll view, where hundreds at once would be slow. */
const TILES_PER_PAGE = 24;
const byName = new Intl.Collator("en").compare;

export function WishPicker({ choices: { park, wishes } }: { choices: DayChoices }) {
  const { t } = useTranslation();
  const { isWanted, toggle } = useWishes();
  const [shelf, setShelf] = useState<Shelf>(wishes.length > 0 ? "chosen" : "species");
  const [query, setQuery] = useState("");
  const [tileLimit, setTileLimit] = useState(TILES_PER_PAGE);
  const cellWidth = useLargeText() ? "100%" : "33.33%";

  const wishesOf = (kind: Wish["kind"], rows: { id: string }[]) => rows.map(({ id }) => ({ kind, id }));
  const shelves: Record<Shelf, Wish[]> = {
    chosen: wishes,
    species: wishesOf("species", park.species),
    show: wishesOf("show", park.shows),
    attraction: wishesOf("attraction", park.attractions),
  };
  const matches = createSearchMatcher(query);
  const tiles = (query ? [...shelves.species, ...shelves.show, ...shelves.attraction] : shelves[shelf])
    .flatMap((wish) => {
      const subject = findWishSubject(park, wish);
      return subject && matches(foldForSearch(subject.name)) ? { wish, subject } : [];
    })
    .sort((a, b) => byName(a.subject.name, b.subject.name));

  function openShelf(next: Shelf) {
    setQuery("");
    setShelf(next);
    setTileLimit(TILES_PER_PAGE);
  }

  return (
    <Section title={t("planner.wantToSee")}>
      <SearchBox label={t("planner.form.search")} value={query} onChangeText={setQuery} />
      <ChipRow>
        {SHELVES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`planner.form.shelves.${name}`, { count: wishes.length })}
            selected={!query && name === shelf}
            onPress={() => openShelf(name)}
          />
        ))}
      </ChipRow>
      {tiles.length === 0 && (
        <MutedText>{t(!query && shelf === "chosen" ? "planner.form.noneChosen" : "planner.form.noMatch")}</MutedText>
      )}
      <View style={styles.grid}>
        {tiles.slice(0, tileLimit).map(({ wish, subject }) => (
          <View key={wishKey(wish)} style={[styles.cell, { width: cellWidth }]}>
            <WishTile
              name={subject.name}
              imageUrl={subject.imageUrl}
              wanted={isWanted(wish)}
              onPress={() => toggle(wish)}
            />
          </View>
        ))}
      </View>
      {tiles.length > tileLimit && (
        <Button kind="tonal" label={t("planner.form.more")} onPress={() => setTileLimit(tileLimit + TILES_PER_PAGE)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP.tiny },
  cell: { padding: GAP.tiny },
});
