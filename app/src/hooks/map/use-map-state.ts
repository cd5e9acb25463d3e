import { CommonActions, useFocusEffect, useNavigation } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { watchBackButton } from "@/services/screen/back-button";
import { INITIAL_MAP_STATE, reduceMap, SPOT_IDS, type MapAction } from "./map-state";

/** What other screens and links can ask of the map. */
export type MapParams = {
  /** Map point ids with commas between: one is selected, several are framed and highlighted. */
  focus?: string;
  /** A map point id. */
  walkTo?: string;
  /** A meeting's id. */
  meeting?: string;
  show?: "parking" | "itinerary";
};

function toAction({ focus, walkTo, meeting, show }: MapParams): MapAction | undefined {
  if (focus) return focus.includes(",") ? { type: "highlight", ids: focus.split(",") } : { type: "select", id: focus };
  if (walkTo) return { type: "walkTo", id: walkTo };
  if (meeting) return { type: "walkTo", id: SPOT_IDS.meeting(meeting) };
  if (show === "parking") return { type: "walkTo", id: SPOT_IDS.car };
  if (show === "itinerary") return { type: "toggleItinerary" };
  return undefined;
}

export function useMapState(params: MapParams | undefined) {
  const navigation = useNavigation();
  const [state, dispatch] = useReducer(reduceMap, INITIAL_MAP_STATE);

  useEffect(() => {
    const action = params && toAction(params);
    if (!action) return;
    dispatch({ type: "reset" });
    dispatch(action);
    // A request is carried out once, not again each time that the tab is opened.
    navigation.dispatch(CommonActions.replaceParams({}));
  }, [params, navigation]);

  const canGoBack = Boolean(state.list ?? state.selectedId ?? state.walk);
  useFocusEffect(() => (canGoBack ? watchBackButton(() => dispatch({ type: "back" })) : undefined));

  return [state, dispatch] as const;
}
