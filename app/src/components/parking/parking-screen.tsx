import { useAtomValue } from "jotai";
import { useState } from "react";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { useLiveFix } from "@/hooks/map/use-live-fix";
import { NewSpotView } from "./new-spot-view";
import { SavedSpotView } from "./saved-spot-view";

export function ParkingScreen() {
  const spot = useAtomValue(parkingSpotAtom);
  const live = useLiveFix();
  const [isReplacing, setIsReplacing] = useState(false);

  if (spot && !isReplacing) return <SavedSpotView spot={spot} live={live} onReplace={() => setIsReplacing(true)} />;
  return <NewSpotView live={live} canCancel={isReplacing} onDone={() => setIsReplacing(false)} />;
}
