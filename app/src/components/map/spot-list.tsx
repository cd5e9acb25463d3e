import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import type { MapState } from "@/hooks/map/map-state";
import { passesFilters } from "@/hooks/map/use-map-content";
import { useSpotRows, type SpotMatch } from "@/hooks/map/use-spot-rows";
import { isSpot } from "@/hooks/map/use-walk";
import { useColors } from "@/hooks/use-colors";
import { formatWalk } from "@/utils/format-walk";
import { EmptyView } from "../empty-view";
import { IconButton } from "../icon-button";
import { IconTile } from "../icon-tile";
import { MutedText } from "../muted-text";
import { RowCard } from "../row-card";
import { useListStyle } from "../screen";
import { SearchBox } from "../search-box";
import { FilterChips } from "./filter-chips";
import type { FindingProps } from "./finding-props";
import { SpotPicture } from "./spot-picture";

interface Props extends FindingProps {
  list: NonNullable<MapState["list"]>;
  filters: MapState["filters"];
  onLocate: () => void;
}

const PICTURE_SIZE = 48;

/** Everything on the map as a list, nearest first. It covers the map, which keeps its place underneath. */
export function SpotList({ list, filters, spots, origin, dispatch, onLocate }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const listStyle = useListStyle();
  const [query, setQuery] = useState("");
  const isChoosingStart = list.purpose === "start";
  // Ranked once, as the list opens: rows that moved with every step would be hard to tap.
  const [from] = useState(origin);
  const rows = useSpotRows(spots, from, query).filter(({ spot }) => {
    if (query.trim() !== "" || isChoosingStart) return true;
    return list.onlyIds?.includes(spot.id) ?? passesFilters(spot, filters);
  });

  const choose = (id: string) => dispatch({ type: isChoosingStart ? "startFrom" : "select", id });

  function startFromVisitor() {
    dispatch({ type: "startFrom", id: undefined });
    onLocate();
  }

  return (
    <View style={[styles.cover, { backgroundColor: colors.background }]}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <IconButton icon="arrow-left" label={t("map.list.close")} onPress={() => dispatch({ type: "back" })} />
          <View style={styles.searchBox}>
            <SearchBox
              label={t(isChoosingStart ? "map.list.chooseStart" : "map.list.search")}
              value={query}
              onChangeText={setQuery}
              autoFocus={list.purpose === "search"}
            />
          </View>
        </View>
        {!isChoosingStart && !list.onlyIds && query.trim() === "" && (
          <FilterChips filters={filters} dispatch={dispatch} />
        )}
      </View>
      <FlatList
        data={rows}
        keyExtractor={({ spot }) => spot.id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyle}
        ListHeaderComponent={
          isChoosingStart ? (
            <RowCard
              title={t("map.myLocation")}
              leading={<IconTile icon="crosshairs-gps" size={PICTURE_SIZE} />}
              onPress={startFromVisitor}
            />
          ) : from && rows.length > 0 ? (
            <MutedText>{isSpot(from) ? t("map.list.fromPlace", { name: from.name }) : t("map.list.fromYou")}</MutedText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyView announced icon="map-search-outline" title={t("map.list.empty")} hint={t("map.list.emptyHint")} />
        }
        renderItem={({ item }) => <SpotRow {...item} onChoose={choose} />}
      />
    </View>
  );
}

function SpotRow({ spot, meters, speciesName, onChoose }: SpotMatch & { onChoose: (id: string) => void }) {
  const { t } = useTranslation();
  const kind = t(`map.kind.${spot.kind}`);
  const walk = meters === Infinity ? t("map.walk.noRoute") : formatWalk(meters);

  return (
    <RowCard
      title={spot.name}
      details={[
        meters < 1 ? kind : `${kind} · ${walk}`,
        speciesName && t("map.list.livesHere", { species: speciesName }),
      ]}
      leading={<SpotPicture spot={spot} size={PICTURE_SIZE} />}
      onPress={() => onChoose(spot.id)}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0 },
  controls: { paddingTop: GAP.small, paddingHorizontal: GUTTER, gap: 2 },
  searchRow: { flexDirection: "row", alignItems: "center", marginLeft: -GAP.small },
  searchBox: { flex: 1 },
});
