import type { ParkPath } from "@park/domain/content/park-info-schema";
import { createWalkingNetwork, type WalkingNetwork } from "@park/domain/paths/walking-network";
import { useAtomValue } from "jotai";
import { stepFreeAtom } from "@/atoms/walking-atoms";
import { useParkContent } from "../content/use-content";

// One network for each version of the paths, shared by every screen. A walk under way relies on its identity.
const networks = {
  anyWay: new WeakMap<ParkPath[], WalkingNetwork>(),
  stepFree: new WeakMap<ParkPath[], WalkingNetwork>(),
};

function getNetwork(paths: ParkPath[], stepFree: boolean): WalkingNetwork {
  const built = networks[stepFree ? "stepFree" : "anyWay"];
  const network = built.get(paths) ?? createWalkingNetwork(paths, { stepFree });
  built.set(paths, network);
  return network;
}

/** The park's paths, ready to route on, honoring the step-free setting. */
export function useWalkingNetwork(): WalkingNetwork {
  return getNetwork(useParkContent().parkInfo.paths, useAtomValue(stepFreeAtom) ?? false);
}
