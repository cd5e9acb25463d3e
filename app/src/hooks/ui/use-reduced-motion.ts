import { atom, useAtomValue } from "jotai";
import { AccessibilityInfo } from "react-native";

const reducedMotionAtom = atom(false);
reducedMotionAtom.onMount = (set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced && set(true));
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", set);
  return () => subscription.remove();
};

/** For motion that Reanimated does not drive. Its own animations follow the setting by themselves. */
export function useReducedMotion(): boolean {
  return useAtomValue(reducedMotionAtom);
}
