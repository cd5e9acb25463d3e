import { reviewPlan, type OfferedItem } from "@park/domain/sharing/plan-offer";
import type { PlanShare } from "@park/domain/sharing/share-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useParkContent } from "@/hooks/content/use-content";
import { useOpenMyPlan } from "@/hooks/itinerary/use-open-my-plan";
import { usePlanActions } from "@/hooks/plan/use-plan-actions";
import { usePlanEntries } from "@/hooks/plan/use-plan-entries";
import { useAnswerShare } from "@/hooks/sharing/use-answer-share";
import { useParkNow } from "@/hooks/use-park-now";
import { formatDay } from "@/utils/format-date";
import { formatTimeRange } from "@/utils/format-time";
import { entryTitle } from "@/utils/plan-entry-text";
import { Button } from "../button";
import { Card } from "../card";
import { CheckRow } from "../check-row";
import { MutedText } from "../muted-text";
import { Notice } from "../notice";
import { Tag } from "../tag";
import { OfferLayout } from "./offer-layout";

export function PlanOffer({ share }: { share: PlanShare }) {
  const { t } = useTranslation();
  const { schedule } = useParkContent();
  const now = useParkNow();
  const openMyPlan = useOpenMyPlan();
  const { star } = usePlanActions();
  const plan = usePlanEntries();
  const { accept, decline, isSaving } = useAnswerShare(share);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const { items, missingCount } = reviewPlan(share.itemIds, { schedule, plan, now });
  const open = items.filter(({ status }) => status === "open");
  const isTicked = ({ item, clashes }: OfferedItem) => ticks[item.id] ?? clashes.length === 0;
  const chosen = open.filter(isTicked).map(({ item }) => item);

  const add = () => accept(star(chosen), () => openMyPlan(chosen[0]?.date ?? now.date));

  const label = t("sharing.plan.add", { count: chosen.length });
  return (
    <OfferLayout
      kind="plan"
      acceptButton={<Button icon="star" label={label} disabled={chosen.length === 0} busy={isSaving} onPress={add} />}
      onDecline={decline}
    >
      {missingCount > 0 && (
        <Notice icon="calendar-question" text={t("sharing.plan.missing", { count: missingCount })} />
      )}
      {open.length > 1 && (
        <CheckRow
          label={t("sharing.plan.selectAll")}
          checked={chosen.length === open.length}
          onChange={(checked) => setTicks(Object.fromEntries(open.map(({ item }) => [item.id, checked])))}
        />
      )}
      {items.map((offered) => {
        const { item, status, clashes } = offered;
        const when = `${formatDay(item.date, now.date, "monthDay")} · ${formatTimeRange(item.start, item.end)}`;
        return status === "open" ? (
          <Card key={item.id}>
            <CheckRow
              label={item.title}
              hint={when}
              checked={isTicked(offered)}
              onChange={(checked) => setTicks({ ...ticks, [item.id]: checked })}
            />
            {clashes.map((clash) => (
              <Tag key={clash.id} tone="error" label={t("sharing.plan.clash", { title: entryTitle(clash) })} />
            ))}
          </Card>
        ) : (
          <Card key={item.id}>
            <Text variant="bodyLarge">{item.title}</Text>
            <MutedText>{`${when} · ${t(`sharing.plan.status.${status}`)}`}</MutedText>
          </Card>
        );
      })}
    </OfferLayout>
  );
}
