import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { clearParkingSpotAtom, type ParkingSpot } from "@/atoms/parking-atoms";
import { GAP, RADIUS } from "@/constants/layout";
import { useContent } from "@/hooks/content/use-content";
import type { LiveFix } from "@/hooks/map/use-live-fix";
import { useParkingAge } from "@/hooks/parking/use-parking-age";
import { useParkingPins } from "@/hooks/parking/use-parking-pins";
import { useConfirm, useReportedSave } from "@/hooks/use-feedback";
import { useOpenLink } from "@/hooks/use-open-link";
import { useOpenTab } from "@/hooks/use-open-tab";
import { usePhotoUri } from "@/hooks/use-photo-uri";
import { walkingDirectionsUrl } from "@/services/directions";
import { ActionStrip, StripAction } from "../action-strip";
import { Button } from "../button";
import { Card } from "../card";
import { ParkMap } from "../map/park-map";
import { MutedText } from "../muted-text";
import { Notice } from "../notice";
import { Screen } from "../screen";
import { ShareParkingAction } from "../sharing/share-parking-action";
import { CarBearing } from "./car-bearing";
import { ParkingPhoto } from "./parking-photo";

interface Props {
  spot: ParkingSpot;
  live: LiveFix;
  onReplace: () => void;
}

export function SavedSpotView({ spot, live, onReplace }: Props) {
  const { t } = useTranslation();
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
    spot.accuracyM === undefined ? t("parking.dropped") : t("parking.accuracy", { meters: Math.ceil(spot.accuracyM) });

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
      {hasMap && <SpotPreview spot={spot} onActivate={showOnMap} />}
      <CarBearing spot={spot} live={live} />
      <View style={styles.row}>
        {hasMap && (
          <Button icon="map-outline" label={t("parking.showOnMap")} onPress={showOnMap} style={styles.button} />
        )}
        <Button
          kind="tonal"
          icon="directions"
          label={t("parking.directions")}
          onPress={() => openLink(walkingDirectionsUrl(spot))}
          style={styles.button}
        />
      </View>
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

/** It takes no touches, so that the page scrolls over it. A screen reader can still activate its pins. */
function SpotPreview({ spot, onActivate }: { spot: ParkingSpot; onActivate: () => void }) {
  const { t } = useTranslation();
  const { pins } = useParkingPins(spot);
  return (
    <View role="group" aria-label={t("parking.mapAlt")} style={styles.preview}>
      <ParkMap content={{ pins, lines: [], fix: null }} shot={{ positions: [spot] }} onPressPin={onActivate} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS, overflow: "hidden", pointerEvents: "none" },
  row: { flexDirection: "row", gap: GAP.small },
  button: { flex: 1, paddingHorizontal: GAP.small },
});
