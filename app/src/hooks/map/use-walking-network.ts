import { getWalkingNetwork, type WalkingNetwork } from "@park/domain/paths/walking-network";
import { useAtomValue } from "jotai";
import { stepFreeAtom } from "@/atoms/map-atoms";
import { useParkContent } from "../content/use-content";

/**
 * Returns a function that gives the path network for the step-free setting. It is built on first use, so the map opens
 * sooner.
 */
export function useWalkingNetwork(): () => WalkingNetwork {
  const { parkInfo } = useParkContent();
  const stepFree = useAtomValue(stepFreeAtom) ?? false;
  return () => getWalkingNetwork(parkInfo, { stepFree });
}
