import { findOverlaps } from "@park/domain/schedule/plan-entries";
import { reviewPlan } from "@park/domain/sharing/plan-offer";
import type { PlanShare } from "@park/domain/sharing/share-schema";
import { idOfMeeting } from "@park/domain/sharing/shared-meeting";
import { useState } from "react";
import { useParkContent } from "../content/use-content";
import { usePlanEntries } from "../schedule/use-plan-entries";
import { useParkNow } from "../shell/use-park-now";
import { useSaveMeetings } from "./use-save-meetings";

/** A friend's plan to choose from. Whatever clashes with the visitor's own starts unticked. */
export function usePlanOffer(share: PlanShare) {
  const { schedule } = useParkContent();
  const save = useSaveMeetings();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const { offered, missingCount } = reviewPlan(share, { schedule, plan: usePlanEntries(), now: useParkNow() });

  const open = offered.filter(({ status }) => status === "open");
  const chosen = open.filter(({ entry, clashes }) => ticks[entry.id] ?? clashes.length === 0).map(({ entry }) => entry);
  const isChosen = (id: string) => chosen.some((entry) => entry.id === id);

  return {
    /** The sender's plan may overlap itself, so a row also clashes with the other ticked rows. */
    rows: offered.map(({ entry, status, clashes }) => ({
      entry,
      status,
      clashes: [...clashes, ...findOverlaps(entry, chosen)],
      isTicked: isChosen(entry.id),
    })),
    missingCount,
    openCount: open.length,
    chosen,
    tick: (id: string, isTicked: boolean) => setTicks({ ...ticks, [id]: isTicked }),
    tickAll: (isTicked: boolean) => setTicks(Object.fromEntries(open.map(({ entry }) => [entry.id, isTicked]))),
    saveChosen: () =>
      save(
        (share.meetings ?? []).filter((meeting) => isChosen(idOfMeeting(meeting))),
        schedule.filter(({ id }) => isChosen(id)),
      ),
  };
}
