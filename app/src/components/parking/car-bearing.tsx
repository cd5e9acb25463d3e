import type { LatLng } from "@park/domain/geo/lat-lng";
import { measureBeeline } from "@park/domain/geo/whereabouts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useHeading } from "@/hooks/map/use-heading";
import type { PositionWatch } from "@/hooks/map/use-position-watch";
import { useFormat } from "@/hooks/ui/use-format";
import { formatBeeline } from "@/utils/format-walk";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { IconTile } from "../ui/icon-tile";
import { LiveText } from "../ui/live-text";
import { DirectionArrow } from "../map/direction-arrow";

const BESIDE_CAR_METERS = 10;

/** Distance and direction from the phone's sensors alone, so it needs neither a signal nor the park's map. */
export function CarBearing({
  spot,
  position: { fix, isLocating, requestFix },
}: {
  spot: LatLng;
  position: PositionWatch;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [hasFailed, setHasFailed] = useState(false);

  if (!fix) {
    const locate = async () => setHasFailed((await requestFix()).status !== "found");
    return (
      <Card style={[styles.row, styles.wrapping]}>
        <LiveText variant="bodyMedium" style={styles.prompt}>
          {t(hasFailed ? "parking.noPosition" : "parking.howFar")}
        </LiveText>
        <Button kind="text" icon="crosshairs" label={t("map.myLocation")} busy={isLocating} onPress={locate} />
      </Card>
    );
  }

  const beeline = measureBeeline(fix, spot);
  const isThere = beeline.meters < BESIDE_CAR_METERS;
  return (
    <Card style={styles.row}>
      {isThere ? <IconTile icon="car" size={44} /> : <CompassArrow bearing={beeline.bearing} />}
      <Text variant="titleMedium" style={styles.words}>
        {isThere ? t("parking.nextToCar") : t("parking.away", { beeline: formatBeeline(beeline, format) })}
      </Text>
    </Card>
  );
}

/** With a compass it points at the car itself, whichever way the phone is turned. */
function CompassArrow({ bearing }: { bearing: number }) {
  return <DirectionArrow bearing={bearing - (useHeading() ?? 0)} size={44} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  prompt: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  words: { flex: 1 },
});
