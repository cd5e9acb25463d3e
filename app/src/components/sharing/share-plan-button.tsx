import { toMeetingShare } from "@park/domain/sharing/shared-meeting";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { meetings as storedMeetings, planItems } from "@/atoms/schedule-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { Button } from "../ui/button";
import { MutedText } from "../ui/muted-text";
import { ShareDialog } from "./share-dialog";

export function SharePlanButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const park = useParkContent().parkInfo.name;
  const [isOpen, setIsOpen] = useState(false);
  const itemIds = useAtomValue(planItems.allAtom)
    .filter((item) => item.date === date)
    .map(({ scheduleItemId }) => scheduleItemId);
  const meetings = useAtomValue(storedMeetings.allAtom)
    .filter((meeting) => meeting.date === date)
    .map(toMeetingShare);

  return (
    <>
      <Button kind="tonal" icon="qrcode" label={t("sharing.plan.action")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ShareDialog
          share={{ kind: "plan", itemIds, meetings }}
          message={t("sharing.plan.message", { park })}
          onDismiss={() => setIsOpen(false)}
        >
          {meetings.length > 0 && <MutedText>{t("sharing.plan.withMeetings", { count: meetings.length })}</MutedText>}
        </ShareDialog>
      )}
    </>
  );
}
