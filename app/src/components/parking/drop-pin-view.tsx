import type { LatLng } from "@park/domain/geo/lat-lng";
import type { Fix } from "@park/domain/geo/whereabouts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "@/constants/layout";
import { useContent } from "@/hooks/content/use-content";
import type { Shot } from "@/hooks/map/use-map-camera";
import type { DropReason } from "@/hooks/parking/use-new-spot";
import { useParkingPins } from "@/hooks/parking/use-parking-pins";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";
import { ContentMissing } from "../shell/content-gate";
import { ParkMap } from "../map/park-map";
import { Notice } from "../ui/notice";

interface Props {
  reason: DropReason;
  fix: Fix | null;
  onSave: (position: LatLng) => Promise<void>;
  onCancel: () => void;
}

export function DropPinView({ reason, fix, onSave, onCancel }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const hasMap = useContent() !== undefined;
  const [car, setCar] = useState<LatLng>();

  return (
    <>
      <View style={styles.inset}>
        <Notice announced icon="gesture-tap" text={t(`parking.drop.${reason}`)} />
      </View>
      {hasMap ? <DropPinMap car={car} fix={fix} onDrop={setCar} /> : <ContentMissing />}
      <Columns style={[styles.inset, { paddingBottom: GUTTER + bottom }]}>
        <Button kind="tonal" label={t("common.cancel")} onPress={onCancel} />
        <Button label={t("parking.drop.save")} disabled={!car} onPress={() => car && onSave(car)} />
      </Columns>
    </>
  );
}

function DropPinMap({ car, fix, onDrop }: { car?: LatLng; fix: Fix | null; onDrop: (position: LatLng) => void }) {
  const { landmarks, pins } = useParkingPins(car);
  const [shot, setShot] = useState<Shot | null>(landmarks.length > 1 ? { positions: landmarks } : null);

  // Choosing a lot's own pin is how a screen reader drops one.
  function dropOnPin(id: string | undefined) {
    const lot = landmarks.find((landmark) => landmark.id === id);
    if (lot) onDrop({ lat: lot.lat, lng: lot.lng });
  }

  return (
    <ParkMap
      content={{ pins, lines: [], fix }}
      shot={shot}
      hasZoomButtons
      onMove={() => setShot(null)}
      onPressPin={dropOnPin}
      onPressStack={([id]) => dropOnPin(id)}
      onPressGround={onDrop}
      onLongPress={onDrop}
    />
  );
}

const styles = StyleSheet.create({
  inset: { padding: GUTTER },
});
