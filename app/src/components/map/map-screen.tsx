import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { useDeferredValue, useReducer, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMapContent } from "@/hooks/map/use-map-content";
import { useMapPalette } from "@/hooks/map/use-map-palette";
import { useMapState, type MapParams } from "@/hooks/map/use-map-state";
import { useSpots } from "@/hooks/map/use-spots";
import { useVisitor } from "@/hooks/map/use-visitor";
import { useDefaultOrigin, useWalk } from "@/hooks/map/use-walk";
import { feelSelection } from "@/services/screen/haptics";
import { InertView } from "../ui/inert-view";
import { LocateButton } from "./locate-button";
import { MapSheet } from "./map-sheet";
import { MapShortcuts } from "./map-shortcuts";
import { MapTopBar } from "./map-top-bar";
import { NearestBar } from "./nearest-bar";
import { ParkMap } from "./park-map";
import { SpotCard } from "./spot-card";
import { SpotList } from "./spot-list";
import { WalkCard } from "./walk-card";

/** In a browser a hidden tab measures zero. Keeping the last height keeps the camera. */
const keepMeasured = (last: number, height: number) => height || last;

export function MapScreen({ route }: StaticScreenProps<MapParams | undefined>) {
  const palette = useMapPalette();
  const [state, dispatch] = useMapState(route.params);
  const spots = useSpots(state.droppedAt);
  const visitor = useVisitor();
  const origin = useDefaultOrigin(visitor);
  const walk = useWalk(state.walk, spots, visitor);
  // Deferred, so that a chip or a sheet responds at once while the pins are still being laid out.
  const mapState = useDeferredValue(state);
  const { content, shot } = useMapContent(mapState, spots, walk, visitor);
  const selected = findById(spots, state.selectedId);

  const [top, setTop] = useReducer(keepMeasured, 0);
  const [bottom, setBottom] = useReducer(keepMeasured, 0);
  // Deferred like `mapState`. Otherwise a new sheet would first move the camera to the previous selection.
  const cover = { top: useDeferredValue(top), bottom: useDeferredValue(bottom) };
  const hasSheet = Boolean(selected ?? walk);
  const finding = { spots, origin, dispatch };

  // A sheet that was swiped away stays closed, so a walk beneath it needs a new one.
  const [swipes, setSwipes] = useState(0);
  function swipeAway() {
    dispatch({ type: "back" });
    setSwipes(swipes + 1);
  }

  return (
    <View style={[styles.screen, { backgroundColor: palette.outside }]}>
      <InertView inert={Boolean(state.list && mapState.list)} style={styles.screen}>
        <MapTopBar
          state={state}
          isWalking={Boolean(walk)}
          isOutside={visitor.isOutside}
          dispatch={dispatch}
          onHeight={setTop}
        />
        <ParkMap
          content={content}
          shot={shot}
          cover={cover.top > 0 && cover.bottom > 0 ? cover : "unmeasured"}
          hasZoomButtons={!hasSheet}
          button={
            <LocateButton
              visitor={visitor}
              isFollowing={mapState.aim?.at === "visitor"}
              onFollow={() => dispatch({ type: "aim", aim: { at: "visitor" } })}
            />
          }
          onMove={() => dispatch({ type: "aim", aim: undefined })}
          onPressPin={(id) => dispatch({ type: "select", id, keepScale: true })}
          onPressStack={(onlyIds) => dispatch({ type: "openList", list: { purpose: "browse", onlyIds } })}
          onPressGround={() => dispatch({ type: "deselect" })}
          onLongPress={(at) => {
            feelSelection();
            dispatch({ type: "dropPin", at });
          }}
        />
        {!hasSheet && <MapShortcuts showsItinerary={state.showsItinerary} bottom={bottom} dispatch={dispatch} />}
        {hasSheet ? (
          <MapSheet key={swipes} onHeight={setBottom} onSwipeAway={selected && swipeAway}>
            {selected && <SpotCard {...finding} spot={selected} isWalking={Boolean(walk)} />}
            {!selected && walk && <WalkCard walk={walk} dispatch={dispatch} />}
          </MapSheet>
        ) : (
          <NearestBar {...finding} onHeight={setBottom} />
        )}
      </InertView>
      {state.list && <SpotList {...finding} list={state.list} filters={state.filters} onLocate={visitor.locate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
