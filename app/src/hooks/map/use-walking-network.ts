import { getWalkingNetwork, type WalkingNetwork } from "@park/domain/paths/walking-network";
import { useAtomValue } from "jotai";
import { stepFreeAtom } from "@/atoms/map-atoms";
import { useParkContent } from "../content/use-content";

/** The park's paths, honoring the step-free setting. A function, so that the map can open before they are joined up. */
export function useWalkingNetwork(): () => WalkingNetwork {
  const { parkInfo } = useParkContent();
  const stepFree = useAtomValue(stepFreeAtom) ?? false;
  return () => getWalkingNetwork(parkInfo, { stepFree });
}
