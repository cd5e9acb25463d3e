import { measureBeeline } from "@park/domain/geo/whereabouts";
import { findRoute } from "@park/domain/paths/find-route";
import { findWalkTarget } from "@park/domain/paths/places";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { usePlaceFacts } from "@/hooks/map/use-place-facts";
import type { Spot } from "@/hooks/map/use-spots";
import { isSpot } from "@/hooks/map/use-walk";
import { useColors } from "@/hooks/use-colors";
import { formatBeeline, formatWalk } from "@/utils/format-walk";
import { StripAction } from "../action-strip";
import { Button } from "../button";
import { WantToSeeAction } from "../itinerary/want-to-see-action";
import { MutedText } from "../muted-text";
import { MeetHereAction } from "../sharing/meet-here-action";
import type { FindingProps } from "./finding-props";
import { SheetHeader } from "./sheet-header";
import { SpotPicture } from "./spot-picture";

const SIGHTS: Spot["kind"][] = ["animal", "attraction", "show"];

export function SpotCard({
  spot,
  spots,
  network,
  origin,
  isWalking,
  dispatch,
}: FindingProps & { spot: Spot; isWalking: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { next, subject } = usePlaceFacts(spot.place);
  const target = findWalkTarget(spot, spots);

  function describeWalk(): string {
    if (!origin || (isSpot(origin) && origin.id === target.id)) return t(`map.kind.${spot.kind}`);
    const route = findRoute(network, origin, target);
    const walk = route ? formatWalk(route.meters) : formatBeeline(measureBeeline(origin, target));
    return isSpot(origin) ? t("map.sheet.fromPlace", { walk, name: origin.name }) : t("map.sheet.fromYou", { walk });
  }

  return (
    <>
      <SheetHeader
        title={spot.name}
        leading={<SpotPicture spot={spot} size={72} />}
        closeLabel={t("common.close")}
        onClose={() => dispatch({ type: "back" })}
      >
        <MutedText>{describeWalk()}</MutedText>
        {target !== spot && <MutedText>{t("map.sheet.seenFrom", { name: target.name })}</MutedText>}
        {next && (
          <Text variant="labelMedium" style={{ color: colors.tertiary }}>
            {t(next.hasBegun ? "map.sheet.now" : "map.sheet.next", {
              title: next.title,
              start: next.start,
              end: next.end,
            })}
          </Text>
        )}
      </SheetHeader>
      {spot.description !== "" && (
        <Text variant="bodyMedium" numberOfLines={subject ? 2 : undefined}>
          {spot.description}
        </Text>
      )}
      <View style={styles.row}>
        {subject && (
          <Button
            kind="tonal"
            label={t("map.sheet.details")}
            onPress={() => navigation.navigate(subject.screen, { id: subject.id })}
            style={styles.button}
          />
        )}
        <Button
          icon="walk"
          label={t("map.sheet.walkThere")}
          onPress={() => dispatch({ type: "walkTo", id: spot.id })}
          style={styles.button}
        />
      </View>
      <View style={[styles.row, styles.strip]}>
        {SIGHTS.includes(spot.kind) && <WantToSeeAction kind={subject?.kind ?? "place"} id={subject?.id ?? spot.id} />}
        {spot.kind !== "meeting" && (
          <MeetHereAction position={{ lat: target.lat, lng: target.lng }} mapPointId={target.place?.id} />
        )}
        {isWalking && (
          <StripAction
            icon="ray-start-arrow"
            label={t("map.sheet.startHere")}
            onPress={() => dispatch({ type: "startFrom", id: spot.id })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.small },
  button: { flex: 1 },
  strip: { marginVertical: -GAP.tiny },
});
