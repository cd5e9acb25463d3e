import { zodResolver } from "@hookform/resolvers/zod";
import { meetingDays } from "@park/domain/sharing/meeting-times";
import { MAX_SHARED_NOTE_LENGTH, meetingShareSchema, type MeetingShare } from "@park/domain/sharing/share-schema";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useSaveMeetings } from "@/hooks/sharing/use-save-meetings";
import { useConfirm } from "@/hooks/ui/use-feedback";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { Chip, ChipRow } from "../ui/chip";
import { Dialog } from "../ui/dialog";
import { FormField } from "../ui/form-field";

const noteSchema = meetingShareSchema.pick({ note: true });

interface Props {
  place: Pick<MeetingShare, "lat" | "lng" | "mapPointId">;
  onSaved: (meeting: MeetingShare) => void;
  onDismiss: () => void;
}

/** The sender keeps the meeting too, with the same reminder as the friend. */
export function MeetingFormDialog({ place, onSaved, onDismiss }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const saveMeetings = useSaveMeetings();
  const now = useParkNow();
  const days = meetingDays(useParkContent().parkInfo.openDays, now);
  const [chosen, setChosen] = useState<{ date?: string; time?: string }>({});
  const { control, handleSubmit } = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: "" } });
  const { isDirty, isSubmitting } = useFormState({ control });

  // If the chosen day or time has passed, the next available one is used.
  const day = days.find(({ date }) => date === chosen.date) ?? days[0];
  const time = day?.times.find((candidate) => candidate >= (chosen.time ?? "")) ?? day?.times[0];

  const submit = handleSubmit(async ({ note }) => {
    if (!day || !time) return;
    const meeting: MeetingShare = { kind: "meeting", ...place, date: day.date, time, note: note.trim() };
    if (await saveMeetings([meeting])) onSaved(meeting);
  });

  async function leave() {
    const question = { title: t("sharing.meeting.discardTitle"), confirmLabel: t("sharing.meeting.discard") };
    if (!isDirty || (await confirm({ ...question, destructive: true }))) onDismiss();
  }

  const actions = (
    <>
      <Button kind="text" label={t("common.close")} onPress={leave} />
      <Button label={t("sharing.meeting.submit")} busy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Dialog title={t("sharing.meeting.title")} actions={actions} onDismiss={leave}>
      <ChipRow>
        {days.map(({ date }) => (
          <Chip
            key={date}
            role="radio"
            label={format.day(date, "monthDay")}
            selected={date === day?.date}
            onPress={() => setChosen({ ...chosen, date })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {day?.times.map((candidate) => (
          <Chip
            key={candidate}
            role="radio"
            label={format.time(candidate)}
            selected={candidate === time}
            onPress={() => setChosen({ ...chosen, time: candidate })}
          />
        ))}
      </ChipRow>
      <FormField
        control={control}
        name="note"
        label={t("sharing.meeting.note")}
        maxLength={MAX_SHARED_NOTE_LENGTH}
        enterKeyHint="done"
      />
    </Dialog>
  );
}
