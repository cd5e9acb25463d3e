import type { ScheduleItem } from "@park/domain/content/content-schema";
import type { PlanEntry } from "@park/domain/plan/plan-entries";
import type { ParkMoment } from "@park/domain/time/park-time";
import { SlotCard } from "./slot-card";
import { StarButton } from "./star-button";

interface Props {
  item: ScheduleItem;
  plan: PlanEntry[];
  now: ParkMoment;
  onPress?: () => void;
}

export function ScheduleRow({ item, plan, now, onPress }: Props) {
  const starred = plan.find(({ id }) => id === item.id);
  const listed: PlanEntry = { ...item, status: item.cancelled ? "cancelled" : "on" };

  // Only a starred row gets the plan, so that a star redraws no others.
  return (
    <SlotCard entry={starred ?? listed} plan={starred && plan} now={now} onPress={onPress}>
      <StarButton item={item} starred={starred !== undefined} />
    </SlotCard>
  );
}
