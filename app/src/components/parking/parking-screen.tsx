import { useAtomValue } from "jotai";
import { useState } from "react";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { usePositionWatch } from "@/hooks/map/use-position-watch";
import { NewSpotView } from "./new-spot-view";
import { SavedSpotView } from "./saved-spot-view";

export function ParkingScreen() {
  const spot = useAtomValue(parkingSpotAtom);
  const position = usePositionWatch();
  const [isReplacing, setIsReplacing] = useState(false);

  if (spot && !isReplacing)
    return <SavedSpotView spot={spot} position={position} onReplace={() => setIsReplacing(true)} />;
  return <NewSpotView position={position} canCancel={isReplacing} onDone={() => setIsReplacing(false)} />;
}
