import type { PlanShare } from "@park/domain/sharing/share-schema";
import { useTranslation } from "react-i18next";
import { useOpenMyPlan } from "@/hooks/planner/use-open-my-plan";
import { useAnswerShare } from "@/hooks/sharing/use-answer-share";
import { usePlanOffer } from "@/hooks/sharing/use-plan-offer";
import { Button } from "../ui/button";
import { CheckRow } from "../ui/check-row";
import { Notice } from "../ui/notice";
import { OfferLayout } from "./offer-layout";
import { OfferedEntryCard } from "./offered-entry-card";

export function PlanOffer({ share }: { share: PlanShare }) {
  const { t } = useTranslation();
  const openMyPlan = useOpenMyPlan();
  const { accept, decline, isSaving } = useAnswerShare(share);
  const { rows, missingCount, openCount, chosen, tick, tickAll, saveChosen } = usePlanOffer(share);
  const [first] = chosen;

  const addButton = (
    <Button
      icon="star"
      label={t("sharing.plan.add", { count: chosen.length })}
      disabled={!first}
      busy={isSaving}
      onPress={() => first && accept(saveChosen(), () => openMyPlan(first.date))}
    />
  );

  return (
    <OfferLayout kind="plan" acceptButton={addButton} onDecline={decline}>
      {missingCount > 0 && (
        <Notice icon="calendar-question" text={t("sharing.plan.missing", { count: missingCount })} />
      )}
      {openCount > 1 && (
        <CheckRow label={t("sharing.plan.selectAll")} checked={chosen.length === openCount} onChange={tickAll} />
      )}
      {rows.map((row) => (
        <OfferedEntryCard key={row.entry.id} {...row} onTick={(isTicked) => tick(row.entry.id, isTicked)} />
      ))}
    </OfferLayout>
  );
}
