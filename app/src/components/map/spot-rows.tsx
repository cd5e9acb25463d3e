import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { MapState } from "@/hooks/map/map-state";
import { passesFilters } from "@/hooks/map/use-map-content";
import { useSpotMatches, type SpotMatch } from "@/hooks/map/use-spot-matches";
import { isSpot } from "@/hooks/map/use-walk";
import { useFormat } from "@/hooks/ui/use-format";
import { formatWalk } from "@/utils/format-walk";
import { EmptyView } from "../ui/empty-view";
import { IconTile } from "../ui/icon-tile";
import { List } from "../ui/list";
import { MutedText } from "../ui/muted-text";
import { RowCard } from "../ui/row-card";
import { useListStyle } from "../ui/screen";
import type { FindingProps } from "./finding-props";
import { SpotPicture } from "./spot-picture";

export interface SpotListProps extends FindingProps {
  list: NonNullable<MapState["list"]>;
  filters: MapState["filters"];
  onLocate: () => void;
}

const PICTURE_SIZE = 48;

export function SpotRows({
  query,
  list,
  filters,
  spots,
  origin,
  dispatch,
  onLocate,
}: SpotListProps & { query: string }) {
  const { t } = useTranslation();
  const listStyle = useListStyle();
  const isChoosingStart = list.purpose === "start";
  // Ranked once, as the list opens: rows that moved with every step would be hard to tap.
  const [from] = useState(origin);
  const rows = useSpotMatches(spots, from, query).filter(({ spot }) => {
    if (query !== "" || isChoosingStart) return true;
    return list.onlyIds?.includes(spot.id) ?? passesFilters(spot, filters);
  });

  const choose = (id: string) => dispatch({ type: isChoosingStart ? "startFrom" : "select", id });

  function startFromVisitor() {
    dispatch({ type: "startFrom", id: undefined });
    onLocate();
  }

  return (
    <List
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
  );
}

function SpotRow({ spot, meters, speciesName, onChoose }: SpotMatch & { onChoose: (id: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = t(`map.kind.${spot.kind}`);
  const walk = meters === Infinity ? t("map.walk.noRoute") : formatWalk(meters, format);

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
