import { zodResolver } from "@hookform/resolvers/zod";
import type { LatLng } from "@park/domain/geo/lat-lng";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parkingDetailsSchema, parkingSpotAtom, saveParkingSpotAtom } from "@/atoms/parking-atoms";
import { feelSuccess } from "@/services/screen/haptics";
import type { PositionWatch } from "../map/use-position-watch";
import { useConfirm, useReportedSave } from "../ui/use-feedback";
import { useFormat } from "../ui/use-format";

/** A fix that may be wrong by more than this could be in another lot. */
const GOOD_ACCURACY_METERS = 50;

/** Why the visitor is placing the pin by hand. */
export type DropReason = "denied" | "unavailable" | "chosen";

/** Handles saving a spot: its note and photo, the GPS fix or the dropped pin, and any confirmations. */
export function useNewSpot({ requestFix }: PositionWatch, onSaved: () => void) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const hasSpot = useAtomValue(parkingSpotAtom) !== undefined;
  const saveSpot = useSetAtom(saveParkingSpotAtom);
  const form = useForm({ resolver: zodResolver(parkingDetailsSchema), defaultValues: { note: "" }, mode: "onChange" });
  const { isDirty } = useFormState({ control: form.control });
  const [pickedPhotoUri, setPickedPhotoUri] = useState<string>();
  const [dropReason, setDropReason] = useState<DropReason>();

  const navigation = useNavigation();
  usePreventRemove(dropReason !== undefined || isDirty || pickedPhotoUri !== undefined, async ({ data }) => {
    if (dropReason) return setDropReason(undefined);
    const question = { title: t("parking.leave.title"), confirmLabel: t("parking.leave.confirm"), destructive: true };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  async function saveAt(position: LatLng & { accuracyM?: number }) {
    const question = { title: t("parking.replace.title"), message: t("parking.replace.message") };
    if (hasSpot && !(await confirm({ ...question, confirmLabel: t("parking.replace.confirm") }))) return;
    const details = parkingDetailsSchema.parse(form.getValues());
    if (!(await reportSave(saveSpot({ ...position, ...details }, pickedPhotoUri)))) return;
    feelSuccess();
    onSaved();
  }

  async function saveHere() {
    const result = await requestFix();
    if (result.status !== "found") return setDropReason(result.status);

    const isAccepted =
      result.fix.accuracyM <= GOOD_ACCURACY_METERS ||
      (await confirm({
        title: t("parking.weak.title"),
        message: t("parking.weak.message", { distance: format.distance(result.fix.accuracyM) }),
        confirmLabel: t("parking.weak.save"),
      }));
    if (isAccepted) await saveAt(result.fix);
  }

  return {
    form,
    pickedPhotoUri,
    setPickedPhotoUri,
    dropReason,
    saveHere: form.handleSubmit(saveHere),
    startDropping: form.handleSubmit(() => setDropReason("chosen")),
    stopDropping: () => setDropReason(undefined),
    saveAt,
  };
}
