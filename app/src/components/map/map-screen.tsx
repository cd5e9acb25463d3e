import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { useMapContent } from "@/hooks/map/use-map-content";
import { useMapState, type MapParams } from "@/hooks/map/use-map-state";
import { useSpots } from "@/hooks/map/use-spots";
import { useVisitor } from "@/hooks/map/use-visitor";
import { useDefaultOrigin, useWalk } from "@/hooks/map/use-walk";
import { useWalkingNetwork } from "@/hooks/map/use-walking-network";
import { feelSelection } from "@/services/haptics";
import { LocateButton } from "./locate-button";
import { MapSheet } from "./map-sheet";
import { MapShortcuts } from "./map-shortcuts";
import { MapTopBar } from "./map-top-bar";
import { NearestBar } from "./nearest-bar";
import { ParkMap } from "./park-map";
import { SpotCard } from "./spot-card";
import { SpotList } from "./spot-list";
import { WalkCard } from "./walk-card";

/** A hidden tab measures nothing, and should come back as it was. */
const keepMeasured = (last: number, height: number) => height || last;

export function MapScreen({ route }: StaticScreenProps<MapParams | undefined>) {
  const [state, dispatch] = useMapState(route.params);
  const network = useWalkingNetwork();
  const spots = useSpots(state.droppedAt);
  const visitor = useVisitor(network);
  const origin = useDefaultOrigin(visitor);
  const walk = useWalk(state.walk, spots, network, visitor);
  const { content, shot, hasItinerary } = useMapContent(state, spots, walk, visitor);
  const selected = findById(spots, state.selectedId);

  const [top, setTop] = useReducer(keepMeasured, 0);
  const [bottom, setBottom] = useReducer(keepMeasured, 0);
  const hasSheet = Boolean(selected ?? walk);
  const finding = { spots, network, origin, dispatch };

  return (
    <View style={styles.screen}>
      <View style={styles.screen} aria-hidden={Boolean(state.list)}>
        <MapTopBar
          state={state}
          isWalking={Boolean(walk)}
          isOutside={visitor.isOutside}
          dispatch={dispatch}
          onHeight={setTop}
        />
        {/* The camera opens on what the controls leave clear, so they are measured first. */}
        {top > 0 && bottom > 0 && (
          <ParkMap
            content={content}
            shot={shot}
            cover={{ top, bottom }}
            hasZoomButtons={!hasSheet}
            button={
              <LocateButton
                visitor={visitor}
                isFollowing={state.aim?.at === "visitor"}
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
        )}
        {!hasSheet && (
          <MapShortcuts
            hasItinerary={hasItinerary}
            showsItinerary={state.showsItinerary}
            bottom={bottom}
            dispatch={dispatch}
          />
        )}
        {hasSheet ? (
          <MapSheet
            key={selected ? "spot" : "walk"}
            onHeight={setBottom}
            onSwipeAway={selected && (() => dispatch({ type: "back" }))}
          >
            {selected && <SpotCard {...finding} spot={selected} isWalking={Boolean(walk)} />}
            {!selected && walk && <WalkCard walk={walk} network={network} dispatch={dispatch} />}
          </MapSheet>
        ) : (
          <NearestBar {...finding} onHeight={setBottom} />
        )}
      </View>
      {state.list && <SpotList {...finding} list={state.list} filters={state.filters} onLocate={visitor.locate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
