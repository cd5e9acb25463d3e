import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { clearParkingSpotAtom, type ParkingSpot } from "@/atoms/parking-atoms";
import { useContent } from "@/hooks/content/use-content";
import type { PositionWatch } from "@/hooks/map/use-position-watch";
import { useParkingAge } from "@/hooks/parking/use-parking-age";
import { useParkingPins } from "@/hooks/parking/use-parking-pins";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenLink } from "@/hooks/ui/use-open-link";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { usePhotoUri } from "@/hooks/ui/use-photo-uri";
import { walkingDirectionsUrl } from "@/services/links/external-links";
import { ActionStrip, StripAction } from "../ui/action-strip";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Columns } from "../ui/columns";
import { MapPreview } from "../map/map-preview";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { ShareParkingAction } from "../sharing/share-parking-action";
import { CarBearing } from "./car-bearing";
import { ParkingPhoto } from "./parking-photo";

interface Props {
  spot: ParkingSpot;
  position: PositionWatch;
  onReplace: () => void;
}

export function SavedSpotView({ spot, position, onReplace }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const openTab = useOpenTab();
  const openLink = useOpenLink();
  const clearSpot = useSetAtom(clearParkingSpotAtom);
  const hasMap = useContent() !== undefined;
  const photoUri = usePhotoUri(spot.photoUri);
  const describeAge = useParkingAge();
  const age = describeAge(spot);
  const precision =
    spot.accuracyM === undefined
      ? t("parking.dropped")
      : t("parking.accuracy", { distance: format.distance(spot.accuracyM) });

  const showOnMap = () => openTab({ screen: "Map", params: { show: "parking" } });

  async function clear() {
    const question = { title: t("parking.clear.title"), message: t("parking.clear.message"), destructive: true };
    if (await confirm({ ...question, confirmLabel: t("parking.clear.confirm") })) await reportSave(clearSpot());
  }

  return (
    <Screen>
      <View>
        <Text variant="headlineSmall">{spot.note || t("map.kind.car")}</Text>
        <MutedText>{`${age.text} · ${precision}`}</MutedText>
      </View>
      {age.isOld && <Notice tone="accent" icon="clock-alert-outline" text={t("parking.oldSpot")} />}
      {hasMap && <CarOnMap spot={spot} />}
      <CarBearing spot={spot} position={position} />
      <Columns>
        {hasMap && <Button icon="map-outline" label={t("parking.showOnMap")} onPress={showOnMap} />}
        <Button
          kind="tonal"
          icon="directions"
          label={t("parking.directions")}
          onPress={() => openLink(walkingDirectionsUrl(spot))}
        />
      </Columns>
      <ActionStrip>
        <ShareParkingAction />
        <StripAction icon="map-marker-plus-outline" label={t("parking.newSpot")} onPress={onReplace} />
        <StripAction icon="delete-outline" label={t("parking.clear.confirm")} onPress={clear} />
      </ActionStrip>
      {photoUri && (
        <Card>
          <ParkingPhoto uri={photoUri} />
        </Card>
      )}
    </Screen>
  );
}

function CarOnMap({ spot }: { spot: ParkingSpot }) {
  const { t } = useTranslation();
  return <MapPreview pins={useParkingPins(spot).pins} focus={spot} label={t("parking.mapAlt")} />;
}
