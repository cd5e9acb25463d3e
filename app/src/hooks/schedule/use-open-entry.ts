import type { PlanEntry } from "@park/domain/schedule/plan-entries";
import { useNavigation } from "@react-navigation/native";
import { useOpenTab } from "../ui/use-open-tab";

/** Opens an entry's show, or else its place on the map. */
export function useOpenEntry(): (entry: Pick<PlanEntry, "id" | "type" | "showId" | "mapPointId">) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return ({ id, type, showId, mapPointId }) => {
    if (showId) navigation.navigate("Show", { id: showId });
    else openTab({ screen: "Map", params: type === "meeting" ? { meeting: id } : { focus: mapPointId } });
  };
}
