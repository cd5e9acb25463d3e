import type { LatLng } from "@park/domain/geo/lat-lng";
import type { MeetingShare } from "@park/domain/sharing/share-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMeetingWords } from "@/hooks/sharing/use-meeting-words";
import { StripAction } from "../ui/action-strip";
import { MutedText } from "../ui/muted-text";
import { MeetingFormDialog } from "./meeting-form-dialog";
import { ShareDialog } from "./share-dialog";

export function MeetHereAction({ position, mapPointId }: { position: LatLng; mapPointId?: string }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<"closed" | "form" | MeetingShare>("closed");
  const close = () => setStep("closed");

  return (
    <>
      <StripAction
        icon="account-multiple-outline"
        label={t("sharing.meeting.action")}
        onPress={() => setStep("form")}
      />
      {step === "form" && <MeetingFormDialog place={{ ...position, mapPointId }} onSaved={setStep} onDismiss={close} />}
      {typeof step === "object" && <ShareMeetingDialog meeting={step} onDismiss={close} />}
    </>
  );
}

function ShareMeetingDialog({ meeting, onDismiss }: { meeting: MeetingShare; onDismiss: () => void }) {
  const { t } = useTranslation();
  const words = useMeetingWords(meeting);
  return (
    <ShareDialog share={meeting} message={t("sharing.meeting.message", words)} onDismiss={onDismiss}>
      <MutedText>{`${words.place} · ${words.when}`}</MutedText>
    </ShareDialog>
  );
}
