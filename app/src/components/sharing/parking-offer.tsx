import type { ParkingShare } from "@park/domain/sharing/share-schema";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { parkingSpotAtom, saveParkingSpotAtom } from "@/atoms/parking-atoms";
import { useContent } from "@/hooks/content/use-content";
import { useParkingAge } from "@/hooks/parking/use-parking-age";
import { useAnswerShare } from "@/hooks/sharing/use-answer-share";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { OfferLayout } from "./offer-layout";
import { OfferMap } from "./offer-map";

export function ParkingOffer({ share }: { share: ParkingShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const describeAge = useParkingAge();
  const hasMap = useContent() !== undefined;
  const hasSpot = useAtomValue(parkingSpotAtom) !== undefined;
  const saveSpot = useSetAtom(saveParkingSpotAtom);
  const { accept, decline, isSaving } = useAnswerShare(share);
  const { kind, ...spot } = share;

  async function save() {
    const question = { title: t("parking.replace.title"), message: t("parking.replace.message") };
    if (hasSpot && !(await confirm({ ...question, confirmLabel: t("parking.replace.confirm") }))) return;
    await accept(reportSave(saveSpot(spot, undefined)), () => navigation.dispatch(StackActions.replace("Parking")));
  }

  return (
    <OfferLayout
      kind={kind}
      acceptButton={<Button icon="car" label={t("sharing.parking.accept")} busy={isSaving} onPress={save} />}
      onDecline={decline}
    >
      <Card>
        <Text variant="titleMedium">{spot.note || t("sharing.parking.car")}</Text>
        <MutedText>{describeAge(spot).text}</MutedText>
      </Card>
      {hasMap && <OfferMap position={spot} kind="car" name={t("sharing.parking.car")} />}
    </OfferLayout>
  );
}
