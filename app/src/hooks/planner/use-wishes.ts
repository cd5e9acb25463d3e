import type { Wish } from "@park/domain/planner/itinerary-schema";
import { wishKey } from "@park/domain/planner/wishes";
import { useAtomValue, useSetAtom } from "jotai";
import { wishes } from "@/atoms/planner-atoms";
import { feelSelection } from "@/services/screen/haptics";
import { useReportedSave } from "../ui/use-feedback";

export function useWishes() {
  const keys = new Set(useAtomValue(wishes.allAtom).map(wishKey));
  const save = useSetAtom(wishes.saveAtom);
  const remove = useSetAtom(wishes.removeAtom);
  const reportSave = useReportedSave();
  const isWanted = (wish: Wish) => keys.has(wishKey(wish));

  return {
    isWanted,
    /** Resolves with whether the change was saved. */
    toggle(wish: Wish) {
      feelSelection();
      return reportSave(isWanted(wish) ? remove(wishKey(wish)) : save(wish));
    },
  };
}
