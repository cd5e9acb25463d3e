import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { planItems } from "@/atoms/plan-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { Button } from "../button";
import { ShareDialog } from "./share-dialog";

export function SharePlanButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const park = useParkContent().parkInfo.name;
  const [isOpen, setIsOpen] = useState(false);
  const itemIds = useAtomValue(planItems.allAtom)
    .filter((item) => item.date === date)
    .map(({ scheduleItemId }) => scheduleItemId);
  if (itemIds.length === 0) return null;

  return (
    <>
      <Button kind="tonal" icon="qrcode" label={t("sharing.plan.action")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ShareDialog
          share={{ kind: "plan", itemIds }}
          message={t("sharing.plan.message", { park })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
