import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { IconButton } from "../ui/icon-button";
import { SearchBox } from "../ui/search-box";
import { FilterChips } from "./filter-chips";
import { SpotRows, type SpotListProps } from "./spot-rows";

/** Everything on the map as a list, nearest first. It covers the map, which keeps its place underneath. */
export function SpotList(props: SpotListProps) {
  const { list, filters, dispatch } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState("");
  const isChoosingStart = list.purpose === "start";
  // Deferred, so that rebuilding the rows does not hold up typing or a tap on a chip.
  const rowsQuery = useDeferredValue(query.trim());
  const rowsFilters = useDeferredValue(filters);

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
      <SpotRows {...props} query={rowsQuery} filters={rowsFilters} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0 },
  controls: { paddingTop: GAP.small, paddingHorizontal: GUTTER, gap: 2 },
  searchRow: { flexDirection: "row", alignItems: "center", marginLeft: -GAP.small },
  searchBox: { flex: 1 },
});
