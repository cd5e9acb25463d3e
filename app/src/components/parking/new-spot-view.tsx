import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MAX_PARKING_NOTE_LENGTH } from "@/atoms/parking-atoms";
import type { PositionWatch } from "@/hooks/map/use-position-watch";
import { useNewSpot } from "@/hooks/parking/use-new-spot";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { FormField } from "../ui/form-field";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { DropPinView } from "./drop-pin-view";
import { ParkingPhotoField } from "./parking-photo";

interface Props {
  position: PositionWatch;
  /** There is a saved spot to go back to. */
  canCancel: boolean;
  onDone: () => void;
}

export function NewSpotView({ position, canCancel, onDone }: Props) {
  const { t } = useTranslation();
  const {
    form: { control },
    dropReason,
    ...draft
  } = useNewSpot(position, onDone);
  const { length } = useWatch({ control, name: "note" });
  const { isSubmitting } = useFormState({ control });

  if (dropReason)
    return <DropPinView reason={dropReason} fix={position.fix} onSave={draft.saveAt} onCancel={draft.stopDropping} />;

  return (
    <Screen
      footer={
        <>
          <Button
            icon="map-marker-check"
            label={t(position.isLocating ? "parking.locating" : "parking.saveHere")}
            busy={isSubmitting}
            onPress={draft.saveHere}
          />
          <Button kind="text" label={t("parking.dropInstead")} disabled={isSubmitting} onPress={draft.startDropping} />
        </>
      }
    >
      <Notice icon="car" text={t("parking.intro")} />
      <Card>
        <FormField
          control={control}
          name="note"
          label={t("parking.note")}
          placeholder={t("parking.noteExample")}
          hint={t("parking.noteLength", { length, limit: MAX_PARKING_NOTE_LENGTH })}
          maxLength={MAX_PARKING_NOTE_LENGTH}
          enterKeyHint="done"
        />
        <ParkingPhotoField uri={draft.pickedPhotoUri} onChange={draft.setPickedPhotoUri} />
      </Card>
      {canCancel && <Button kind="text" label={t("parking.keepSpot")} onPress={onDone} />}
    </Screen>
  );
}
