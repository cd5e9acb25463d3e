import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER, RADIUS, TOUCH_SIZE } from "@/constants/layout";
import type { MapAction, MapState } from "@/hooks/map/map-state";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";
import { Tappable } from "../ui/tappable";
import { FilterChips } from "./filter-chips";

interface Props {
  state: MapState;
  isWalking: boolean;
  isOutside: boolean;
  dispatch: Dispatch<MapAction>;
  onHeight: (height: number) => void;
}

/** Search and filters. They are hidden during a walk, to leave room for the route. */
export function MapTopBar({ state, isWalking, isOutside, dispatch, onHeight }: Props) {
  const { t } = useTranslation();
  const floating = useFloatingStyle();
  const isLarge = useLargeText();
  const onlyIds = state.highlightedIds.length > 0 ? state.highlightedIds : undefined;
  const openList = (purpose: "search" | "browse") => dispatch({ type: "openList", list: { purpose, onlyIds } });

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {!isWalking && (
        <>
          <View style={[styles.box, floating]}>
            <Tappable label={t("map.list.search")} onPress={() => openList("search")} style={styles.search}>
              <Icon name="magnify" />
              <MutedText variant="bodyLarge" style={styles.prompt}>
                {t(isLarge ? "common.search" : "map.list.search")}
              </MutedText>
            </Tappable>
            <IconButton icon="format-list-bulleted" label={t("map.list.open")} onPress={() => openList("browse")} />
          </View>
          {!state.list && <FilterChips filters={state.filters} dispatch={dispatch} />}
        </>
      )}
      <View style={styles.banner}>
        {isOutside && <Notice announced icon="map-marker-off-outline" tone="accent" text={t("map.outside")} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It is rendered before the map so that a screen reader reads it first. `zIndex` keeps it on top.
  bar: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingTop: GAP.small,
    paddingHorizontal: GUTTER,
    gap: 2,
    pointerEvents: "box-none",
  },
  box: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS },
  search: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.small,
    paddingLeft: GAP.medium,
  },
  prompt: { flex: 1 },
  banner: { pointerEvents: "none" },
});
