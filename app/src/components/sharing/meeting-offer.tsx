import type { MeetingShare } from "@park/domain/sharing/share-schema";
import { idOfMeeting } from "@park/domain/sharing/shared-meeting";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useAnswerShare } from "@/hooks/sharing/use-answer-share";
import { useMeetingWords } from "@/hooks/sharing/use-meeting-words";
import { useSaveMeetings } from "@/hooks/sharing/use-save-meetings";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { OfferLayout } from "./offer-layout";
import { OfferMap } from "./offer-map";

export function MeetingOffer({ share }: { share: MeetingShare }) {
  const { t } = useTranslation();
  const now = useParkNow();
  const openTab = useOpenTab();
  const saveMeetings = useSaveMeetings();
  const { place, when } = useMeetingWords(share);
  const { accept, decline, isSaving } = useAnswerShare(share);
  const showTheWay = () => openTab({ screen: "Map", params: { meeting: idOfMeeting(share) } });

  // The meeting can be accepted all that day, since someone who is late still wants directions.
  const acceptButton = share.date >= now.date && (
    <Button
      icon="walk"
      label={t("sharing.meeting.accept")}
      busy={isSaving}
      onPress={() => accept(saveMeetings([share]), showTheWay)}
    />
  );

  return (
    <OfferLayout kind="meeting" acceptButton={acceptButton} onDecline={decline}>
      {share.date + share.time < now.date + now.time && (
        <Notice tone="accent" icon="clock-alert-outline" text={t("sharing.meeting.over")} />
      )}
      <Card>
        <Text variant="titleMedium">{place}</Text>
        <Text variant="titleSmall">{when}</Text>
        {share.note !== "" && <Text variant="bodyLarge">{share.note}</Text>}
      </Card>
      <OfferMap position={share} kind="meeting" name={place} />
    </OfferLayout>
  );
}
